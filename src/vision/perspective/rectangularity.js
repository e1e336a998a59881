import sum from "lodash/sum";
import { transformPoints } from "@/utils/geometry/homography";
import { mapEdges } from "@/utils/geometry/polygon";

// Lens distortion and manufacturing turn even a perfectly measured side by about 0.25°.
const MIN_ANGLE_ERROR = 0.004;

// A side may deviate by this angle in radians, plus twice its error, in a true rectangle.
const MAX_SIDE_DEVIATION = 0.03;

/** The equivalent of `angle`, modulo `period`, that is nearest to zero. */
export function wrapAngle(angle, period) {
  return angle - period * Math.round(angle / period);
}

/**
 * Compares the front view of `quad` with a rectangle. Returns that rectangle's `rotation`, each
 * side's deviation from it in radians, and the same as `residuals`, in standard errors.
 */
export function compareWithRectangle({ corners, sides }, photoToPlane) {
  const rotations = mapEdges(
    transformPoints(photoToPlane, corners),
    (start, end, index) => Math.atan2(end.y - start.y, end.x - start.x) - (index * Math.PI) / 2,
  );
  const offsets = rotations.map((rotation) => wrapAngle(rotation - rotations[0], 2 * Math.PI));
  const weights = sides.map(({ angleError }) => 1 / (angleError ** 2 + MIN_ANGLE_ERROR ** 2));
  const meanOffset = sum(offsets.map((offset, index) => offset * weights[index])) / sum(weights);
  const deviations = offsets.map((offset) => offset - meanOffset);
  return {
    rotation: rotations[0] + meanOffset,
    deviations,
    residuals: deviations.map((deviation, index) => deviation * Math.sqrt(weights[index])),
  };
}

export function isRectangle(quad, photoToPlane) {
  return compareWithRectangle(quad, photoToPlane).deviations.every(
    (deviation, index) =>
      Math.abs(deviation) < MAX_SIDE_DEVIATION + 2 * quad.sides[index].angleError,
  );
}
