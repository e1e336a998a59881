import clamp from "lodash/clamp";
import { findBestPath } from "./findBestPath";
import { removeLoops } from "./removeLoops";
import { getRay, offsetPoint, resampleRing, smoothRing } from "../ring";

const NORMAL_SPAN = 2;

/** Returns evenly spaced `{ point, normal }` along a smoothed copy of `ring`. */
export function createRays(ring, { spacingPixels, maxRayCount, smoothingCount }) {
  let points = resampleRing(ring, spacingPixels, maxRayCount);
  for (let count = 0; count < smoothingCount; count += 1) points = smoothRing(points);
  return points.map((_, index) => getRay(points, index, NORMAL_SPAN));
}

/** The vertex of the parabola through the scores around `column`. */
function interpolatePeak(scores, column) {
  const curvature = 2 * scores[column] - scores[column - 1] - scores[column + 1];
  const slope = (scores[column + 1] - scores[column - 1]) / 2;
  return curvature > 0 ? column + clamp(slope / curvature, -0.5, 0.5) : column;
}

/**
 * Returns the ring that crosses each ray at a high score. `scoreRows` holds each ray's scores at
 * whole pixel offsets along its normal, starting at `firstOffset`.
 */
export function snapRing(rays, scoreRows, firstOffset, stepPenalty) {
  const path = findBestPath(scoreRows, stepPenalty);
  const points = rays.map(({ point, normal }, index) =>
    offsetPoint(point, normal, firstOffset + interpolatePeak(scoreRows[index], path[index])),
  );
  return removeLoops(points);
}
