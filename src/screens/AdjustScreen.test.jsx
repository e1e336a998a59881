import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  fireDrag,
  layOutStage,
  listCapturedMagnets,
  openReview,
  pressReviewControl,
} from "../../test/captureScreens";
import { pressControl } from "../../test/renderApp";

async function openAdjust() {
  const services = await openReview();
  await pressControl("Magnet 2", "checkbox");
  await pressControl("Adjust magnet 1");
  await layOutStage("quad-stage");
  return services;
}

async function saveAdjustedMagnet(services) {
  await pressControl("Done");
  await pressReviewControl("Save selected (1)");
  await screen.findByRole("heading", { name: "Edit magnet" });
  const [magnet] = await listCapturedMagnets(services);
  return magnet;
}

function fireAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } });
}

test("the mask, turn and straightening are saved with the magnet", async () => {
  const services = await openAdjust();

  fireAccessibilityAction("Straighten", "increment");
  await pressControl("Round", "radio");
  await pressControl("Rotate left");

  expect((await saveAdjustedMagnet(services)).cropOptions).toMatchObject({
    maskMode: "round",
    quarterTurns: 3,
    straightenDegrees: 0.5,
  });
});

test("a screen reader can move a corner", async () => {
  const services = await openAdjust();

  fireAccessibilityAction(/^Top left corner/, "moveUp");

  const [topLeft, topRight] = (await saveAdjustedMagnet(services)).cropQuad;
  expect(topLeft.y).toBeLessThan(topRight.y);
});

test("a crossed quad disables Done and says why", async () => {
  await openAdjust();

  await fireDrag("topLeft", { x: 0, y: 0 }, { x: 330, y: 100 });

  expect(await screen.findByText(/The corners cross/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
});

test("Reset returns to the detected crop, also after Done", async () => {
  const services = await openAdjust();
  await pressControl("Rotate right");
  await pressControl("Done");
  await pressReviewControl("Adjust magnet 1");

  await pressControl("Reset");

  expect((await saveAdjustedMagnet(services)).cropOptions.quarterTurns).toBe(0);
});

test("a double tap on Done does not press Review's Save", async () => {
  await openAdjust();

  await act(async () => fireEvent.press(screen.getByText("Done")));
  fireEvent.press(screen.getByText("Save selected (1)"));

  expect(screen.getByRole("button", { name: "Save selected (1)" })).not.toBeBusy();
});

test("Remove returns to Review without the candidate", async () => {
  await openAdjust();

  await pressControl("Remove");

  expect(await screen.findByRole("heading", { name: "1 magnet found" })).toBeOnTheScreen();
});
