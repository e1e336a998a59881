import range from "lodash/range";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { createPoints } from "../../../../test/vision/createPoints";
import { closeConcavities } from "./closeConcavities";

// The chord of the notch lies on y = 0, and both of its ends are corners of the convex hull.
const notchedSquare = createPoints(0, 1, 50, 0, 50, 60, 150, 60, 150, 0, 200, 1, 200, 200, 0, 200);

function createProfileReader(edgeY) {
  return ({ point, normal }, firstOffset, lastOffset) => ({
    edges: range(firstOffset, lastOffset + 1).map((offset) =>
      point.y + offset * normal.y === edgeY ? 5 : 0,
    ),
  });
}

test("a concavity with a weak edge along its chord is closed", () => {
  expect(getPolygonArea(closeConcavities(notchedSquare, createProfileReader(0)))).toBeCloseTo(
    39950,
  );
});

test("a concavity with no edge along its chord stays open", () => {
  expect(closeConcavities(notchedSquare, createProfileReader(60))).toEqual(notchedSquare);
});
