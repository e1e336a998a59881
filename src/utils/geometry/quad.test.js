import * as fc from "fast-check";
import { createPoints } from "../../../test/vision/createPoints";
import { isConvexQuad, orderQuadCorners, scaleQuad } from "./quad";

const QUAD = createPoints(2, 1, 9, 2, 10, 8, 0, 7);

test("orderQuadCorners gives the same quad for corners in any order", () => {
  const property = fc.property(fc.shuffledSubarray(QUAD, { minLength: 4 }), (corners) => {
    expect(orderQuadCorners(corners)).toEqual(QUAD);
  });
  fc.assert(property, { seed: 1 });
});

test("orderQuadCorners keeps a long rectangle turned by 37° on its long side", () => {
  const rectangle = createPoints(0, 60, 80, 0, 86, 8, 6, 68);

  expect(orderQuadCorners([...rectangle].reverse())).toEqual(rectangle);
});

test("isConvexQuad accepts a clockwise convex quad", () => {
  expect(isConvexQuad(QUAD)).toBe(true);
});

test.each([
  ["crossed", createPoints(0, 0, 9, 9, 9, 0, 0, 9)],
  ["concave", createPoints(0, 0, 9, 0, 2, 2, 0, 9)],
  ["mirrored", [...QUAD].reverse()],
  ["collapsed to a triangle", createPoints(0, 0, 9, 0, 9, 0, 0, 9)],
  ["collapsed to a line", createPoints(0, 0, 1, 1, 2, 2, 3, 3)],
  ["not finite", createPoints(0, 0, 9, 0, NaN, 9, 0, 9)],
])("isConvexQuad rejects a quad that is %s", (_, quad) => {
  expect(isConvexQuad(quad)).toBe(false);
});

test("scaleQuad scales about the centre", () => {
  expect(scaleQuad(createPoints(0, 0, 8, 0, 8, 4, 0, 4), 0.5)).toEqual(
    createPoints(2, 1, 6, 1, 6, 3, 2, 3),
  );
});
