import { createPoints } from "../../../test/vision/createPoints";
import {
  getBoundingBox,
  getPolygonArea,
  isPointInPolygon,
  orientClockwise,
  resamplePolygon,
} from "./polygon";

const L_SHAPE = createPoints(1, 1, 3, 1, 3, 3, 5, 3, 5, 5, 1, 5);
const REVERSED_L_SHAPE = [...L_SHAPE].reverse();

test("getPolygonArea is the same in both directions", () => {
  expect([L_SHAPE, REVERSED_L_SHAPE].map(getPolygonArea)).toEqual([12, 12]);
});

test("orientClockwise reverses only a counterclockwise polygon", () => {
  expect([L_SHAPE, REVERSED_L_SHAPE].map(orientClockwise)).toEqual([L_SHAPE, L_SHAPE]);
});

test("getBoundingBox encloses every vertex", () => {
  expect(getBoundingBox(L_SHAPE)).toEqual({ x: 1, y: 1, width: 4, height: 4 });
});

test("isPointInPolygon excludes a concavity", () => {
  const points = createPoints(2, 2, 4, 2);

  expect(points.map((point) => isPointInPolygon(point, L_SHAPE))).toEqual([true, false]);
});

test("resamplePolygon spaces points equally along the boundary", () => {
  expect(resamplePolygon(L_SHAPE, 4)).toEqual(createPoints(1, 1, 3, 3, 5, 5, 1, 5));
});
