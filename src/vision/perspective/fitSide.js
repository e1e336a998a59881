import chunk from "lodash/chunk";
import clamp from "lodash/clamp";
import meanBy from "lodash/meanBy";
import minBy from "lodash/minBy";
import { createLine, fitLine, getLineOffset } from "@/utils/geometry/line";
import { getDistance } from "@/utils/geometry/point";
import { getMedian, getQuantile } from "@/utils/statistics";

// Chords that seed the fit, as fractions of the side. A defect on part of the side misses one.
const SEED_CHORDS = [
  [0.1, 0.9],
  [0.25, 0.75],
  [0.05, 0.55],
  [0.45, 0.95],
];
const SEED_POINT_STEP = 3;
const REFIT_COUNT = 2;
const INLIER_LIMIT_IN_MEDIANS = 3;
const MIN_INLIER_LIMIT_PX = 0.5;
const ROUGHNESS_QUANTILE = 0.8;
const SEGMENT_COUNT = 6;
const MIN_OFFSET_ERROR_PX = 0.1;

// The slope error of a line through SEGMENT_COUNT values with unit error, per unit of length.
const SLOPE_ERROR_FACTOR = 2;

function getDistances(line, points) {
  return points.map((point) => Math.abs(getLineOffset(line, point)));
}

/** A rough line through consecutive outline points: the least median of squares over a few seeds. */
export function findSeedLine(points) {
  const samples = points.filter((_, index) => index % SEED_POINT_STEP === 0);
  const getPoint = (fraction) => points[Math.floor(fraction * points.length)];
  const chords = SEED_CHORDS.map(([start, end]) => createLine(getPoint(start), getPoint(end)));
  return minBy([fitLine(samples), ...chords], (seed) => getMedian(getDistances(seed, samples)));
}

/** Least squares over the inliers. */
function fitRobustLine(points) {
  let line = findSeedLine(points);
  for (let iteration = 0; iteration < REFIT_COUNT; iteration += 1) {
    const distances = getDistances(line, points);
    const limit = Math.max(INLIER_LIMIT_IN_MEDIANS * getMedian(distances), MIN_INLIER_LIMIT_PX);
    line = fitLine(points.filter((_, index) => distances[index] <= limit));
  }
  return line;
}

/**
 * Fits a line to consecutive outline points. `roughness` is the distance in pixels within which
 * most of them lie, and `angleError` the standard error of the line's direction in radians.
 */
export function fitSide(points) {
  const line = fitRobustLine(points);
  const offsets = points.map((point) => getLineOffset(line, point));
  const roughness = getQuantile(offsets.map(Math.abs), ROUGHNESS_QUANTILE);

  // Neighbouring offsets are correlated, so the error comes from the means of long segments: a
  // perforated edge averages out, and a bowed one does not.
  const segmentMeans = chunk(offsets, Math.ceil(points.length / SEGMENT_COUNT)).map((segment) =>
    meanBy(segment, (offset) => clamp(offset, -2 * roughness, 2 * roughness)),
  );
  const offsetError = Math.sqrt(meanBy(segmentMeans, (offset) => offset ** 2));
  const length = getDistance(points[0], points.at(-1));
  const angleError = (SLOPE_ERROR_FACTOR * Math.hypot(offsetError, MIN_OFFSET_ERROR_PX)) / length;
  return { line, roughness, angleError };
}
