import { assert, double, property, record } from "fast-check";
import { getRectangleCorners } from "@/utils/geometry/quad";
import { convertToPhotoPoint, getContainedFrame, getZoomedFrame, isQuadInView } from "./photoFrame";

const PHOTO = { width: 2000, height: 1500 };
const STAGE_SIZE = { width: 400, height: 400 };

test("getContainedFrame centres the whole photo", () => {
  expect(getContainedFrame(PHOTO, STAGE_SIZE)).toEqual({ x: 0, y: 50, width: 400, height: 300 });
});

test("a touch outside the photo lands on its border", () => {
  const frame = getContainedFrame(PHOTO, STAGE_SIZE);

  expect(convertToPhotoPoint({ x: 100, y: 390 }, frame)).toEqual({ x: 0.25, y: 1 });
});

test("the zoomed frame has every handle of any quad in view", () => {
  const offset = double({ min: 0, max: 0.5, noNaN: true });
  const length = double({ min: 0.01, max: 0.5, noNaN: true });

  assert(
    property(record({ x: offset, y: offset, width: length, height: length }), (box) => {
      const quad = getRectangleCorners(box);
      const frame = getZoomedFrame(PHOTO, STAGE_SIZE, quad);
      expect(isQuadInView(PHOTO, STAGE_SIZE, quad, frame)).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  ["reaches the stage's edge", { x: 0, y: 0.2, width: 0.9, height: 0.6 }],
  ["has become small", { x: 0.4, y: 0.4, width: 0.2, height: 0.2 }],
])("a quad that %s is out of view", (_, box) => {
  const frame = getContainedFrame(PHOTO, STAGE_SIZE);

  expect(isQuadInView(PHOTO, STAGE_SIZE, getRectangleCorners(box), frame)).toBe(false);
});
