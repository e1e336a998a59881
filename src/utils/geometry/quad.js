import maxBy from "lodash/maxBy";
import sortBy from "lodash/sortBy";
import { createSquareToQuad, transformPoints } from "./homography";
import { getCrossProduct, getDistance, getMeanPoint } from "./point";

// A corner within about 3° of a straight line or of a spike counts as collapsed.
const MIN_CORNER_SINE = 0.05;

/** The corners of `{ x, y, width, height }`, clockwise from top left. */
export function getRectangleCorners({ x = 0, y = 0, width, height }) {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** Largest when the top and bottom edges point right and the side edges point down. */
function getUprightScore([topLeft, topRight, bottomRight, bottomLeft]) {
  const getCosine = (start, end, axis) =>
    (end[axis] - start[axis]) / (getDistance(start, end) || 1);
  return (
    getCosine(topLeft, topRight, "x") +
    getCosine(bottomLeft, bottomRight, "x") +
    getCosine(topLeft, bottomLeft, "y") +
    getCosine(topRight, bottomRight, "y")
  );
}

/** Orders four points clockwise from top left, at the quarter turn nearest to upright. */
export function orderQuadCorners(points) {
  const center = getMeanPoint(points);
  const corners = sortBy(points, ({ x, y }) => Math.atan2(y - center.y, x - center.x));
  const rotations = corners.map((_, index) => [
    ...corners.slice(index),
    ...corners.slice(0, index),
  ]);
  return maxBy(rotations, getUprightScore);
}

/** False for a crossed, concave, collapsed or counterclockwise (mirrored) quad. */
export function isConvexQuad(quad) {
  return quad.every((corner, index) => {
    const next = quad[(index + 1) % 4];
    const previous = quad[(index + 3) % 4];
    const lengthProduct = getDistance(corner, next) * getDistance(corner, previous);
    return getCrossProduct(corner, next, previous) > MIN_CORNER_SINE * lengthProduct;
  });
}

/** Scales a convex quad about its centre, in the plane where it is a rectangle. */
export function scaleQuad(quad, factor) {
  const start = (1 - factor) / 2;
  const square = getRectangleCorners({ x: start, y: start, width: factor, height: factor });
  return transformPoints(createSquareToQuad(quad), square);
}
