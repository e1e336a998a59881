import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createTestMagnets, createTestServices } from "./factories";
import { pressControl, renderOnboardedApp } from "./renderApp";

/** The fake photo fills a stage of this size exactly. */
const STAGE_LAYOUT = { x: 0, y: 0, width: 400, height: 300 };

/** Opens Capture over a library of `magnetCount` magnets, and returns the services. */
export async function openCapture(magnetCount = 1) {
  const services = await createTestServices();
  await createTestMagnets(services, magnetCount);
  await renderOnboardedApp(services);
  await pressControl("Add magnets");
  return services;
}

export async function openReview(magnetCount) {
  const services = await openCapture(magnetCount);
  await pressControl("Take a photo");
  await screen.findByRole("button", { name: "Adjust magnet 2", busy: false });
  return services;
}

/** Presses a control once Review accepts touches again after a change of its controls. */
export async function pressReviewControl(name) {
  await screen.findByRole("button", { name });
  await waitFor(() =>
    expect(screen.getByTestId("review")).not.toHaveStyle({ pointerEvents: "none" }),
  );
  await pressControl(name);
}

export async function layOutStage(testId) {
  fireEvent(await screen.findByTestId(testId), "layout", { nativeEvent: { layout: STAGE_LAYOUT } });
}

/** Drags the gesture with `testId` between two stage points. Without `end` it is a tap. */
export async function fireDrag(testId, start, end = start) {
  const movement = { ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...movement },
      movement,
      { state: State.END, ...movement },
    ]);
  });
}

/** The magnets that a capture has saved: they alone have the fake's `rectifiedAspectRatio`. */
export async function listCapturedMagnets({ collection, magnets }) {
  const { magnet: summaries } = await collection.loadCollection();
  const records = await Promise.all(summaries.map(({ id }) => magnets.getMagnet(id)));
  return records.filter(({ cropOptions }) => cropOptions.rectifiedAspectRatio);
}
