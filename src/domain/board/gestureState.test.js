import { addTouches, createGestureState, moveTouches, removeTouches } from "./gestureState";

// The canvas is 600 × 800 points, so a square magnet at scale 1 is 150 points wide.
const CANVAS_WIDTH = 600;
const CENTER_POSE = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
const TARGETS = [
  { magnetId: "center", aspectRatio: 1, z: 0, pose: CENTER_POSE },
  { magnetId: "corner", aspectRatio: 1, z: 1, pose: { x: 0.1, y: 0.1, scale: 1, rotation: 2 } },
];

const pressAt = (id, x, y) => (state) => addTouches(state, [{ id, x, y }]);
const moveTo = (id, x, y) => (state) => moveTouches(state, [{ id, x, y }]);
const releaseTouch = (id) => (state) => removeTouches(state, [{ id }]);
const CENTERED_PINCH = [pressAt(0, 250, 400), pressAt(1, 350, 400)];

function runGesture(steps, selectedMagnetId = null) {
  const initialState = createGestureState({
    targets: TARGETS,
    selectedMagnetId,
    canvasWidth: CANVAS_WIDTH,
  });
  return steps.reduce((state, applyStep) => applyStep(state), initialState);
}

function expectPose({ target }, changes) {
  for (const [key, expected] of Object.entries({ ...CENTER_POSE, ...changes })) {
    expect(target.pose).toHaveProperty(key, expect.closeTo(expected, 9));
  }
}

test("a drag moves the magnet by the distance of the touch", () => {
  expectPose(runGesture([pressAt(0, 260, 420), moveTo(0, 320, 500)]), { x: 0.6, y: 0.6 });
});

test("a tap with slight movement leaves the magnet unmoved", () => {
  expect(runGesture([pressAt(0, 300, 400), moveTo(0, 302, 401)])).toMatchObject({
    hasMoved: false,
    target: TARGETS[0],
  });
});

test("a drag off the canvas leaves the centre inside the margin", () => {
  expectPose(runGesture([pressAt(0, 300, 400), moveTo(0, -900, 5000)]), { x: 0.04, y: 0.96 });
});

test("a drag on the background moves nothing", () => {
  expect(runGesture([pressAt(0, 550, 750), moveTo(0, 300, 400)], "center").target).toBeUndefined();
});

test("a drag does not snap a slight rotation", () => {
  expect(runGesture([pressAt(0, 60, 80), moveTo(0, 90, 90)]).target.pose.rotation).toBe(2);
});

test("two touches move, scale and rotate at once", () => {
  const state = runGesture([...CENTERED_PINCH, moveTo(0, 360, 300), moveTo(1, 360, 500)]);
  expectPose(state, { x: 0.6, scale: 2, rotation: 90 });
});

test("a pinch scales about the touches, not about the magnet's centre", () => {
  const state = runGesture([pressAt(0, 330, 400), pressAt(1, 360, 400), moveTo(1, 390, 400)]);
  expectPose(state, { x: 270 / CANVAS_WIDTH, scale: 2 });
});

test("a second touch causes no jump when it starts", () => {
  const state = runGesture(
    [pressAt(0, 300, 400), moveTo(0, 360, 400), pressAt(1, 60, 80), moveTo(1, 60, 80)],
    "corner",
  );
  expectPose(state, { x: 0.6 });
});

test("the remaining touch continues a pinch as a drag with no jump", () => {
  const state = runGesture([
    ...CENTERED_PINCH,
    moveTo(0, 200, 400),
    moveTo(1, 400, 400),
    releaseTouch(0),
    moveTo(1, 460, 400),
  ]);
  expectPose(state, { x: 0.6, scale: 2 });
});

test("a pinch anywhere transforms the selected magnet about its own centre", () => {
  const state = runGesture(
    [pressAt(0, 60, 80), pressAt(1, 160, 80), moveTo(0, 10, 80), moveTo(1, 210, 80)],
    "center",
  );
  expectPose(state, { scale: 2 });
});

test("with no selection, a pinch takes the magnet between the touches", () => {
  expect(runGesture([pressAt(0, 100, 400), pressAt(1, 500, 400)]).target.magnetId).toBe("center");
});

test.each([
  [0.2, 1],
  [4, 290],
])("the scale stops at %d", (scale, halfSpan) => {
  expectPose(
    runGesture([...CENTERED_PINCH, moveTo(0, 300 - halfSpan, 400), moveTo(1, 300 + halfSpan, 400)]),
    { scale },
  );
});

test("two touches that start at one point keep the scale", () => {
  expect(
    runGesture([pressAt(0, 300, 400), pressAt(1, 300, 400), moveTo(1, 340, 400)]).target.pose.scale,
  ).toBe(1);
});

test("a rotation near upright snaps to 0", () => {
  expect(runGesture([...CENTERED_PINCH, moveTo(1, 350, 404)]).target.pose.rotation).toBe(0);
});

test("the corner handle scales and rotates with one touch", () => {
  expectPose(runGesture([pressAt(0, 380, 480), moveTo(0, 140, 560)], "center"), {
    scale: 2,
    rotation: 90,
  });
});
