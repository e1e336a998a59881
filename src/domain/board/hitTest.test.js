import { CANVAS_HEIGHT } from "./geometry";
import { findTargetAt } from "./hitTest";

const LEFT_HALF_MASK = "ffff0000".repeat(32);
const MIN_TOUCH_EDGE = 0.12;

function createTarget(magnetId, { z = 0, hitMask, ...pose } = {}) {
  return {
    magnetId,
    aspectRatio: 1,
    z,
    hitMask,
    pose: { x: 0.5, y: 0.5, scale: 1, rotation: 0, ...pose },
  };
}

function findIdAtOffset(x, y, targets) {
  return findTargetAt({ x: 0.5 + x, y: CANVAS_HEIGHT / 2 + y }, targets, MIN_TOUCH_EDGE)?.magnetId;
}

const STACK = [createTarget("front", { z: 1, hitMask: LEFT_HALF_MASK }), createTarget("back")];

test("an opaque point hits the frontmost magnet", () => {
  expect(findIdAtOffset(-0.01, 0, STACK)).toBe("front");
});

test("a transparent point hits the magnet beneath", () => {
  expect(findIdAtOffset(0.01, 0, STACK)).toBe("back");
});

test("a transparent point over the background hits nothing", () => {
  expect(findIdAtOffset(0.01, 0, STACK.slice(0, 1))).toBeUndefined();
});

test("the most significant bit is the leftmost cell", () => {
  const targets = [createTarget("edge", { hitMask: "80000000".repeat(32) })];
  expect([-0.122, -0.098].map((x) => findIdAtOffset(x, 0, targets))).toEqual(["edge", undefined]);
});

test("the mask turns clockwise with the magnet", () => {
  const targets = [createTarget("turned", { hitMask: LEFT_HALF_MASK, rotation: 90 })];
  expect([-0.05, 0.05].map((y) => findIdAtOffset(0, y, targets))).toEqual(["turned", undefined]);
});

test("a small magnet has a touch area of minTouchEdge", () => {
  const targets = [createTarget("small", { scale: 0.2, hitMask: LEFT_HALF_MASK })];
  expect([0.01, 0.05, 0.07].map((x) => findIdAtOffset(x, 0, targets))).toEqual([
    "small",
    "small",
    undefined,
  ]);
});
