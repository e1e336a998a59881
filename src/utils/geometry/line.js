import { addPoints, getDistance, getMeanPoint, scalePoint, subtractPoints } from "./point";

// A line is `{ origin, direction }`, where `direction` is a unit vector.

export function createLine(start, end) {
  const direction = scalePoint(subtractPoints(end, start), 1 / getDistance(start, end));
  return { origin: start, direction };
}

/** The signed distance of a point from the line. */
export function getLineOffset({ origin, direction }, { x, y }) {
  return direction.x * (y - origin.y) - direction.y * (x - origin.x);
}

/** The signed distance from the line's origin to the projection of a point. */
export function getLinePosition({ origin, direction }, { x, y }) {
  return direction.x * (x - origin.x) + direction.y * (y - origin.y);
}

/** The coordinates are not finite when the lines are parallel. */
export function intersectLines(first, second) {
  const sine = first.direction.x * second.direction.y - first.direction.y * second.direction.x;
  const position = getLineOffset(second, first.origin) / sine;
  return addPoints(first.origin, scalePoint(first.direction, position));
}

/** The total least squares line: it minimises the squared perpendicular distances. */
export function fitLine(points) {
  const origin = getMeanPoint(points);
  let varianceDifference = 0;
  let covariance = 0;
  for (const point of points) {
    const x = point.x - origin.x;
    const y = point.y - origin.y;
    varianceDifference += x * x - y * y;
    covariance += x * y;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { origin, direction: { x: Math.cos(angle), y: Math.sin(angle) } };
}
