import * as fc from "fast-check";
import {
  chainHomographies,
  createRotation,
  createScaling,
  createSquareToQuad,
  createTranslation,
  invertHomography,
  transformPoints,
} from "./homography";
import { addPoints, getDistance } from "./point";
import { getRectangleCorners } from "./quad";

const UNIT_SQUARE = getRectangleCorners({ width: 1, height: 1 });
const offset = fc.integer({ min: -20, max: 20 });
const convexQuad = fc
  .array(fc.record({ x: offset, y: offset }), { minLength: 4, maxLength: 4 })
  .map((offsets) =>
    getRectangleCorners({ width: 100, height: 100 }).map((corner, index) =>
      addPoints(corner, offsets[index]),
    ),
  );

function expectSamePoints(actual, expected) {
  actual.forEach((point, index) => expect(getDistance(point, expected[index])).toBeLessThan(1e-9));
}

test("createSquareToQuad maps the unit square onto any convex quad", () => {
  const property = fc.property(convexQuad, (quad) => {
    expectSamePoints(transformPoints(createSquareToQuad(quad), UNIT_SQUARE), quad);
  });
  fc.assert(property, { seed: 1 });
});

test("invertHomography maps the quad back onto the unit square", () => {
  const property = fc.property(convexQuad, (quad) => {
    expectSamePoints(
      transformPoints(invertHomography(createSquareToQuad(quad)), quad),
      UNIT_SQUARE,
    );
  });
  fc.assert(property, { seed: 2 });
});

test("chainHomographies applies its steps from first to last", () => {
  const homography = chainHomographies(createTranslation(1, 2), createScaling(10));

  expect(transformPoints(homography, [{ x: 0, y: 0 }])).toEqual([{ x: 10, y: 20 }]);
});

test("createRotation turns clockwise on screen", () => {
  expectSamePoints(transformPoints(createRotation(Math.PI / 2), [{ x: 1, y: 0 }]), [
    { x: 0, y: 1 },
  ]);
});
