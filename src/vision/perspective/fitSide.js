import chunk from "lodash/chunk";
import clamp from "lodash/clamp";
import mean from "lodash/mean";
import minBy from "lodash/minBy";
import { createLine, fitLine, getLineOffset } from "@/utils/geometry/line";
import { getDistance } from "@/utils/geometry/point";

// Chords that seed the fit, as fractions of the side. A defect on part of the side misses one.
const SEED_CHORDS = [
  [0.1, 0.9],
  [0.25, 0.75],
  [0.05, 0.55],
  [0.45, 0.95],
];
const REFIT_COUNT = 2;
const INLIER_LIMIT_IN_MEDIANS = 3;
const MIN_INLIER_LIMIT_PX = 0.5;
const ROUGHNESS_QUANTILE = 0.8;
const SEGMENT_COUNT = 6;
const MIN_OFFSET_ERROR_PX = 0.1;

// The slope error of a line through SEGMENT_COUNT values with unit error, per unit of length.
const SLOPE_ERROR_FACTOR = 2;

function getDistanceQuantile(line, points, fraction) {
  const distances = new Float64Array(points.map((point) => Math.abs(getLineOffset(line, point))));
  return distances.sort()[Math.floor(fraction * points.length)];
}

/** Least median of squares over a few seeds, then least squares over the inliers. */
function fitRobustLine(points) {
  const getPoint = (fraction) => points[Math.floor(fraction * points.length)];
  const chords = SEED_CHORDS.map(([start, end]) => createLine(getPoint(start), getPoint(end)));
  let line = minBy([fitLine(points), ...chords], (seed) => getDistanceQuantile(seed, points, 0.5));
  for (let iteration = 0; iteration < REFIT_COUNT; iteration += 1) {
    const medianDistance = getDistanceQuantile(line, points, 0.5);
    const limit = Math.max(INLIER_LIMIT_IN_MEDIANS * medianDistance, MIN_INLIER_LIMIT_PX);
    line = fitLine(points.filter((point) => Math.abs(getLineOffset(line, point)) <= limit));
  }
  return line;
}

/**
 * Fits a line to consecutive outline points. `roughness` is the distance in pixels within which
 * most of them lie, and `angleError` the standard error of the line's direction in radians.
 */
export function fitSide(points) {
  const line = fitRobustLine(points);
  const roughness = getDistanceQuantile(line, points, ROUGHNESS_QUANTILE);

  // Neighbouring offsets are correlated, so the error comes from the means of long segments: a
  // perforated edge averages out, and a bowed one does not.
  const offsets = points.map((point) =>
    clamp(getLineOffset(line, point), -2 * roughness, 2 * roughness),
  );
  const segmentMeans = chunk(offsets, Math.ceil(points.length / SEGMENT_COUNT)).map(mean);
  const offsetError = Math.sqrt(mean(segmentMeans.map((offset) => offset ** 2)));
  const length = getDistance(points[0], points.at(-1));
  const angleError = (SLOPE_ERROR_FACTOR * Math.hypot(offsetError, MIN_OFFSET_ERROR_PX)) / length;
  return { line, roughness, angleError };
}
