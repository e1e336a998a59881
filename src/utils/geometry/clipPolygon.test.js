import { clipPolygon } from "./clipPolygon";
import { getBoundingBox } from "./polygon";
import { getRectangleCorners } from "./quad";

const createSquare = (x, y) => getRectangleCorners({ x, y, width: 4, height: 4 });

test("clipPolygon keeps the overlap", () => {
  const overlap = clipPolygon(createSquare(2, 1), createSquare(0, 0));

  expect(getBoundingBox(overlap)).toEqual({ x: 2, y: 1, width: 2, height: 3 });
});

test("clipPolygon keeps vertices on the boundary", () => {
  expect(clipPolygon(createSquare(0, 0), createSquare(0, 0))).toEqual(createSquare(0, 0));
});

test("clipPolygon returns no points for a polygon outside the boundary", () => {
  expect(clipPolygon(createSquare(9, 9), createSquare(0, 0))).toEqual([]);
});
