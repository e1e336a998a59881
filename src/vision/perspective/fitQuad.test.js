import * as fc from "fast-check";
import zipWith from "lodash/zipWith";
import { clipPolygon } from "@/utils/geometry/clipPolygon";
import { addPoints, getDistance } from "@/utils/geometry/point";
import { getRectangleCorners, orderQuadCorners } from "@/utils/geometry/quad";
import { anyView } from "../../../test/vision/anyView";
import { createPoints } from "../../../test/vision/createPoints";
import { projectMagnets } from "../../../test/vision/projectMagnets";
import { fitQuad } from "./fitQuad";

const PHOTO_SIZE = { width: 2048, height: 1536 };

function getCornerError(outline, expectedCorners) {
  const corners = orderQuadCorners(fitQuad(outline, PHOTO_SIZE).corners);
  return Math.max(...zipWith(corners, orderQuadCorners(expectedCorners), getDistance));
}

const clipToPhoto = (outline) => clipPolygon(outline, getRectangleCorners(PHOTO_SIZE));

test.each(["rectangle", "roundedRectangle"])("the corners of a noisy %s are sub-pixel", (shape) => {
  const property = fc.property(anyView, (view) => {
    const [magnet] = projectMagnets({ ...view, magnets: [{ shape }] }).magnets;
    expect(getCornerError(magnet.measuredOutline, magnet.corners)).toBeLessThan(0.6);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test("a bump on one side does not move the corners", () => {
  const corners = getRectangleCorners({ x: 100, y: 100, width: 400, height: 300 });
  const outline = [
    corners[0],
    ...createPoints(150, 100, 155, 88, 265, 88, 270, 100),
    ...corners.slice(1),
  ];

  expect(getCornerError(outline, corners)).toBeLessThan(0.2);
});

test.each([120, 295])("a tassel at x = %i is not taken for a corner", (x) => {
  const corners = getRectangleCorners({ x: 100, y: 100, width: 400, height: 300 });
  const tassel = createPoints(x + 10, 400, x + 30, 800, x - 20, 800, x, 400);

  expect(getCornerError([...corners.slice(0, 3), ...tassel, corners[3]], corners)).toBeLessThan(
    0.2,
  );
});

test("a corner outside the photo is recovered from its two sides", () => {
  const corners = createPoints(-10, 200, 390, 100, 465, 400, 65, 500);

  expect(getCornerError(clipToPhoto(corners), corners)).toBeLessThan(0.2);
});

test("the border of the photo is not taken for a side", () => {
  const outline = clipToPhoto(createPoints(-200, 200, 400, 100, 450, 400, -150, 500));

  expect(fitQuad(outline, PHOTO_SIZE)).toBeNull();
});

test.each(["disc", "oval", "irregular"])("the %s shape is no quad from any view", (shape) => {
  const property = fc.property(anyView, (view) => {
    const [magnet] = projectMagnets({ ...view, magnets: [{ shape }] }).magnets;
    expect(fitQuad(magnet.measuredOutline, PHOTO_SIZE)).toBeNull();
  });
  fc.assert(property, { seed: 2, numRuns: 20 });
});

test.each([
  ["triangle", createPoints(0, -200, 200, 200, -200, 200)],
  ["house", createPoints(0, -200, 150, -100, 150, 200, -150, 200, -150, -100)],
  ["hexagon", createPoints(-100, -173, 100, -173, 200, 0, 100, 173, -100, 173, -200, 0)],
])("a %s is no quad", (_, points) => {
  const outline = points.map((point) => addPoints(point, { x: 500, y: 500 }));

  expect(fitQuad(outline, PHOTO_SIZE)).toBeNull();
});
