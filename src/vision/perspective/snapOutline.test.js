import { fitEllipse } from "@/utils/geometry/ellipse";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { createEllipse } from "../../../test/scenes/shapes";
import { createPoints } from "../../../test/vision/createPoints";
import { getSnapTolerance, snapToEllipse, snapToRoundedRectangle } from "./snapOutline";

const BOUNDS = { x: 0, y: 0, width: 400, height: 300 };

function createNotchedRectangle(depth) {
  return createPoints(0, 0, 150, 0, 180, depth, 210, 0, 400, 0, 400, 300, 0, 300);
}

test("a shallow dent in a rectangle is filled", () => {
  const outline = createNotchedRectangle(8);

  const snapped = snapToRoundedRectangle(outline, BOUNDS, getSnapTolerance(outline));

  expect(getPolygonArea(snapped)).toBeCloseTo(400 * 300);
});

test.each([
  ["notch", 40],
  ["tab", -40],
])("a %s in a rectangle is kept", (_, depth) => {
  const outline = createNotchedRectangle(depth);

  expect(snapToRoundedRectangle(outline, BOUNDS, getSnapTolerance(outline))).toBe(outline);
});

test("a pointed side of a rectangle is kept", () => {
  const outline = createPoints(0, 0, 400, 0, 412, 150, 400, 300, 0, 300);

  expect(snapToRoundedRectangle(outline, BOUNDS, getSnapTolerance(outline))).toBe(outline);
});

test("a shallow dent in an ellipse is filled", () => {
  const outline = createEllipse(400, 300, (angle) => (angle < 0.3 ? 0.95 : 1));

  const snapped = snapToEllipse(outline, getSnapTolerance(outline));

  expect(fitEllipse(snapped)).toMatchObject({
    axisRatio: expect.closeTo(4 / 3),
    error: expect.closeTo(0, 3),
  });
});

test("a scalloped edge is kept", () => {
  const outline = createEllipse(400, 400, (angle) => 1 + 0.015 * Math.cos(20 * angle));

  expect(snapToEllipse(outline, getSnapTolerance(outline))).toBe(outline);
});
