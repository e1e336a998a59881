import { act, screen, waitFor } from "@testing-library/react-native";
import noop from "lodash/noop";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getFrameSize, getHandleCenter } from "@/domain/board/selectionFrame";
import { findNonWorklets } from "../../../test/findNonWorklets";
import {
  listBoardMagnets,
  listSavedPlacements,
  renderBoardEditor,
} from "../../../test/renderBoardEditor";
import { getCenteredTransform } from "./getCenteredTransform";

const CANVAS_CENTER = { x: 180, y: 240 };
const DRAG_END = { x: 270, y: 120 };

const getHandlers = () => getByGestureTestId("board-gesture").handlers;

function sendTouch(handlerName, point) {
  const stateManager = { activate: noop, end: noop };
  return act(async () =>
    getHandlers()[handlerName]({ changedTouches: [{ id: 0, ...point }] }, stateManager),
  );
}

async function startDrag() {
  // Magnets register with the gesture on the next frame.
  await act(() => new Promise(requestAnimationFrame));
  await sendTouch("onTouchesDown", CANVAS_CENTER);
  await sendTouch("onTouchesMove", DRAG_END);
}

test("the gesture captures no plain function but those that it schedules on the JS thread", async () => {
  await renderBoardEditor();

  const callbacks = Object.values(getHandlers()).filter((value) => typeof value === "function");
  const names = callbacks.flatMap((callback) =>
    findNonWorklets(callback, ["scheduleOnRN", "withSpring"]),
  );

  expect(new Set(names)).toEqual(
    new Set(["beginGesture", "endGesture", "playSettleHaptic", "playSnapHaptic"]),
  );
});

test("the helpers of the animated styles call only worklets", () => {
  const helpers = [getCenteredTransform, getFrameSize, getHandleCenter];

  expect(helpers.flatMap((helper) => findNonWorklets(helper, []))).toEqual([]);
});

test("a drag among 12 magnets renders one of them, and only on release", async () => {
  await renderBoardEditor({ placedCount: 12 });
  // Each render of a magnet creates a new `accessibilityValue`.
  const listValues = () => listBoardMagnets().map(({ props }) => props.accessibilityValue);
  const initialValues = new Set(listValues());
  const countRendered = () => listValues().filter((value) => !initialValues.has(value)).length;

  await startDrag();
  expect(countRendered()).toBe(0);

  await sendTouch("onTouchesUp", DRAG_END);
  expect(countRendered()).toBe(1);
});

test("a drag that the system cancels keeps the position that it reached", async () => {
  const services = await renderBoardEditor();

  await startDrag();
  await sendTouch("onTouchesCancelled", DRAG_END);

  await waitFor(async () =>
    expect(await listSavedPlacements(services)).toMatchObject([
      { x: 0.75, y: expect.closeTo(0.25) },
    ]),
  );
});

test("a tap on the background clears the selection", async () => {
  await renderBoardEditor();
  await startDrag();
  await sendTouch("onTouchesUp", DRAG_END);
  await screen.findByRole("button", { name: "To front" });

  await sendTouch("onTouchesDown", { x: 20, y: 400 });
  await sendTouch("onTouchesUp", { x: 20, y: 400 });

  expect(screen.queryByRole("button", { name: "To front" })).toBeNull();
});
