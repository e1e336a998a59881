// A thick magnet's silhouette is its face swept along one vector. The face's edge therefore lies
// inside the silhouette by that vector's component along the normal, on one side only.
import maxBy from "lodash/maxBy";
import times from "lodash/times";
import { rotatePoint } from "@/utils/geometry/point";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { getMedian, getQuantile, getFraction } from "@/utils/statistics";
import { getSpreadIndexes } from "../ring";
import { getSlope, getTint } from "./createProfileReader";

const PROBE_COUNT = 64;
const DIRECTION_COUNT = 16;
const MIN_FACING_COSINE = 0.4;
const WIDTH_QUANTILE = 0.4;

// Ratios are relative to the square root of the magnet's area.
const SEARCH_DEPTH = { minPixels: 6, ratio: 0.06, maxPixels: 50 };
const THIN_WALL_RATIO = 0.021;

// Slopes are in log brightness.
const MIN_FACE_SLOPE = 0.07;
const MIN_DARK_WALL_SLOPE = 0.35;
const MAX_SHADED_TINT_PER_SLOPE = 0.6;
const MIN_EDGE_DEVIATIONS = 6;
const MIN_EDGE_TO_STRONGEST_RATIO = 0.15;

const DEPTH_TOLERANCE = { pixels: 1.2, frontRatio: 0.1, backRatio: 0.3 };
const MIN_SUPPORT = 0.5;
const MIN_PLAIN_FRACTION = 0.2;
// A printed border shows on the opposite side as well.
const MAX_BACK_TO_FRONT_RATIO = 0.85;
const MAX_DARK_BACK_TO_FRONT_RATIO = 0.4;

export function getFacingCosine({ normal }, direction) {
  return normal.x * direction.x + normal.y * direction.y;
}

function findOutermostPeak(values, minValue) {
  for (let index = values.length - 2; index > 0; index -= 1) {
    const value = values[index];
    if (value > minValue && value >= values[index - 1] && value > values[index + 1]) return index;
  }
  return -Infinity;
}

/** `faceDepth` is that of the first rise in brightness, and `edgeDepth` that of any first edge. */
function probeRay(ray, maxDepth, readProfile) {
  const profile = readProfile(ray, -maxDepth, -1);
  const { edges } = profile;
  const slopes = edges.map((_, index) => getSlope(profile, index));
  const minEdge = Math.max(MIN_EDGE_DEVIATIONS, MIN_EDGE_TO_STRONGEST_RATIO * Math.max(...edges));
  const faceIndex = findOutermostPeak(slopes, MIN_FACE_SLOPE);
  return {
    normal: ray.normal,
    faceDepth: maxDepth - faceIndex,
    edgeDepth: maxDepth - Math.max(faceIndex, findOutermostPeak(edges, minEdge)),
    slope: slopes[faceIndex],
    tint: getTint(profile, faceIndex),
  };
}

function getFacingProbes(probes, direction) {
  return probes
    .map((probe) => ({ probe, cosine: getFacingCosine(probe, direction) }))
    .filter(({ cosine }) => cosine > MIN_FACING_COSINE);
}

function fitWall(probes, direction) {
  const front = getFacingProbes(probes, direction);
  const widths = front.map(({ probe, cosine }) => probe.faceDepth / cosine).filter(Number.isFinite);
  const width = getQuantile(widths, WIDTH_QUANTILE);
  const tolerance = DEPTH_TOLERANCE.pixels + DEPTH_TOLERANCE.frontRatio * width;
  const inliers = front
    .filter(({ probe, cosine }) => Math.abs(probe.faceDepth - width * cosine) < tolerance)
    .map(({ probe }) => probe);
  return { direction, width, inliers, support: inliers.length / Math.max(front.length, 1) };
}

function getBackSupport(probes, { direction, width }) {
  const tolerance = DEPTH_TOLERANCE.pixels + DEPTH_TOLERANCE.backRatio * width;
  return getFraction(
    getFacingProbes(probes, rotatePoint(direction, Math.PI)),
    ({ probe, cosine }) => Math.abs(probe.edgeDepth - width * cosine) < tolerance,
  );
}

/** A wall is plain, and either thin, the face's own colour in shade, or much darker than it. */
function isPlausibleWall(wall, probes, size) {
  const { width, inliers, support } = wall;
  const backRatio = getBackSupport(probes, wall) / support;
  const plainFraction = getFraction(
    inliers,
    ({ faceDepth, edgeDepth }) => faceDepth - edgeDepth <= 1,
  );
  const isThin = width < THIN_WALL_RATIO * size;
  const isShaded =
    getMedian(inliers.map(({ tint, slope }) => tint / slope)) < MAX_SHADED_TINT_PER_SLOPE;
  const isDark =
    getMedian(inliers.map(({ slope }) => slope)) > MIN_DARK_WALL_SLOPE &&
    backRatio < MAX_DARK_BACK_TO_FRONT_RATIO;
  return (
    support > MIN_SUPPORT &&
    backRatio < MAX_BACK_TO_FRONT_RATIO &&
    plainFraction > MIN_PLAIN_FRACTION &&
    (isThin || isShaded || isDark)
  );
}

/** Returns the `direction` and `width` in pixels of the side wall inside `rays`, or null. */
export function findSideWall(rays, readProfile) {
  const probeRays = getSpreadIndexes(rays, PROBE_COUNT).map((index) => rays[index]);
  const size = Math.sqrt(getPolygonArea(probeRays.map(({ point }) => point)));
  const { minPixels, ratio, maxPixels } = SEARCH_DEPTH;
  const maxDepth = Math.min(Math.round(minPixels + ratio * size), maxPixels);
  const probes = probeRays.map((ray) => probeRay(ray, maxDepth, readProfile));
  const walls = times(DIRECTION_COUNT, (index) =>
    fitWall(probes, rotatePoint({ x: 1, y: 0 }, (2 * Math.PI * index) / DIRECTION_COUNT)),
  );
  const wall = maxBy(walls, "support");
  return isPlausibleWall(wall, probes, size) ? wall : null;
}
