import meanBy from "lodash/meanBy";
import range from "lodash/range";
import {
  chainHomographies,
  createRotation,
  createScaling,
  createTranslation,
  transformPoints,
} from "./homography";
import { rotatePoint } from "./point";
import { resamplePolygon } from "./polygon";

const ERROR_SAMPLE_COUNT = 48;
const ARC_STEP = Math.PI / 80;

/** Points on a circle about the origin, both ends included. Angles are clockwise radians. */
export function createArc(radius, startAngle, sweepAngle) {
  const stepCount = Math.round(sweepAngle / ARC_STEP);
  return range(stepCount + 1).map((index) =>
    rotatePoint({ x: radius, y: 0 }, startAngle + (sweepAngle * index) / stepCount),
  );
}

export function createCircle(radius) {
  return createArc(radius, 0, 2 * Math.PI).slice(1);
}

/** Integrates over the triangles between the origin and each edge. */
function getAreaMoments(points) {
  const sums = { area: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0 };
  points.forEach((end, index) => {
    const start = points.at(index - 1);
    const area = (start.x * end.y - end.x * start.y) / 2;
    const x = start.x + end.x;
    const y = start.y + end.y;
    sums.area += area;
    sums.x += (area * x) / 3;
    sums.y += (area * y) / 3;
    sums.xx += (area * (x * x + start.x * start.x + end.x * end.x)) / 12;
    sums.xy += (area * (x * y + start.x * start.y + end.x * end.y)) / 12;
    sums.yy += (area * (y * y + start.y * start.y + end.y * end.y)) / 12;
  });
  const center = { x: sums.x / sums.area, y: sums.y / sums.area };
  return {
    center,
    varianceX: sums.xx / sums.area - center.x ** 2,
    varianceY: sums.yy / sums.area - center.y ** 2,
    covariance: sums.xy / sums.area - center.x * center.y,
  };
}

/**
 * Fits the ellipse with the polygon's centroid and second moments. `angle` is that of the major
 * axis. `toUnitCircle` stretches along the axes without rotating. `error` is the mean distance of
 * the boundary from the ellipse, as a fraction of the radius.
 */
export function fitEllipse(points) {
  const { center, varianceX, varianceY, covariance } = getAreaMoments(points);
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  const eigenvalueGap = Math.hypot(2 * covariance, varianceX - varianceY);
  const majorRadius = Math.sqrt(2 * (varianceX + varianceY + eigenvalueGap));
  const minorRadius = Math.sqrt(2 * (varianceX + varianceY - eigenvalueGap));

  const toUnitCircle = chainHomographies(
    createTranslation(-center.x, -center.y),
    createRotation(-angle),
    createScaling(1 / majorRadius, 1 / minorRadius),
    createRotation(angle),
  );
  const samples = transformPoints(toUnitCircle, resamplePolygon(points, ERROR_SAMPLE_COUNT));
  const error = meanBy(samples, ({ x, y }) => Math.abs(Math.hypot(x, y) - 1));
  return { angle, axisRatio: majorRadius / minorRadius, toUnitCircle, error };
}
