import meanBy from "lodash/meanBy";
import sum from "lodash/sum";
import {
  chainHomographies,
  createRotation,
  createScaling,
  createTranslation,
  transformPoints,
} from "./homography";
import { subtractPoints } from "./point";
import { getSignedArea, mapEdges, resamplePolygon } from "./polygon";

const ERROR_SAMPLE_COUNT = 64;

/** The area-weighted mean of `getTriangleMean` over the triangles from the origin to each edge. */
function averageOverArea(points, getTriangleMean) {
  const terms = mapEdges(
    points,
    (start, end) => ((start.x * end.y - end.x * start.y) / 2) * getTriangleMean(start, end),
  );
  return sum(terms) / getSignedArea(points);
}

function getSecondMoment(points, firstAxis, secondAxis) {
  return averageOverArea(points, (start, end) => {
    const sameVertex = start[firstAxis] * start[secondAxis] + end[firstAxis] * end[secondAxis];
    const crossVertex = start[firstAxis] * end[secondAxis] + end[firstAxis] * start[secondAxis];
    return sameVertex / 6 + crossVertex / 12;
  });
}

/**
 * Fits the ellipse with the polygon's centroid and second moments. `angle` is that of the major
 * axis. `toUnitCircle` stretches along the axes without rotating. `error` is the mean distance of
 * the boundary from the ellipse, as a fraction of the radius.
 */
export function fitEllipse(points) {
  const center = {
    x: averageOverArea(points, (start, end) => (start.x + end.x) / 3),
    y: averageOverArea(points, (start, end) => (start.y + end.y) / 3),
  };
  const centeredPoints = points.map((point) => subtractPoints(point, center));
  const varianceX = getSecondMoment(centeredPoints, "x", "x");
  const varianceY = getSecondMoment(centeredPoints, "y", "y");
  const covariance = getSecondMoment(centeredPoints, "x", "y");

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
