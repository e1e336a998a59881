import sum from "lodash/sum";
import unzip from "lodash/unzip";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { getMedian, getFraction } from "@/utils/statistics";
import { getHullIndexes, getSpreadIndexes, resampleRing } from "../ring";
import { readSharpness } from "./readSharpness";
import { createRays, snapRing } from "./snapRing";
import { snapToNearestEdge } from "./snapToNearestEdge";

const RAY_LAYOUT = { spacingPixels: 6, maxRayCount: 160, smoothingCount: 1 };
const PRINT_SNAP = { ...RAY_LAYOUT, searchRadiusPixels: 5, stepPenalty: 0.6 };
const PROBE_COUNT = 40;
const MIN_WIDTH_PIXELS = 5;
const MAX_WIDTH_PIXELS = 70;
// Relative to the square root of the print's area.
const MAX_WIDTH_RATIO = 0.11;
const WIDTH_TOLERANCE_RATIO = 0.15;
const NOISE_DEVIATIONS = 6;
const MIN_SHARPNESS = 0.25;
// Above one half, which a side wall or a shadow cannot reach.
const MIN_SUPPORT = 0.7;
const MIN_PEAK_TO_MEDIAN_RATIO = 2;
const MIN_PEAK_SHARPNESS = 0.15;
const STEP_PENALTY = 0.35;

const NEIGHBOR_DEPTH_WORKING_PIXELS = 2;
const MIN_NEIGHBOR_COLOR_DEVIATIONS = 7;
const MAX_NEIGHBOR_FRACTION = 0.2;

// Ratios of areas.
const MIN_SILHOUETTE_TO_PRINT_RATIO = 1.03;
const MIN_BORDER_TO_SILHOUETTE_RATIO = 1.01;

function readRow(ray, readProfile, { firstOffset, lastOffset }) {
  const span = { firstOffset, lastOffset, noiseDeviations: NOISE_DEVIATIONS };
  return readSharpness(readProfile, ray, span).sharpnesses;
}

function hasSharpEdge(sharpnesses) {
  return Math.max(...sharpnesses) > MIN_SHARPNESS;
}

/** The sharpnesses along some of `rays`, or null as soon as too many cross no sharp edge. */
function readProbeRows(rays, readProfile, offsets) {
  const indexes = getSpreadIndexes(rays, PROBE_COUNT);
  const rows = [];
  let missCount = 0;
  for (const index of indexes) {
    const row = readRow(rays[index], readProfile, offsets);
    if (!hasSharpEdge(row)) missCount += 1;
    if (missCount > (1 - MIN_SUPPORT) * indexes.length) return null;
    rows.push(row);
  }
  return rows;
}

/** Returns the range of offsets in which most `rays` cross a sharp edge, or null. */
function findBorderOffsets(rays, readProfile, maxWidth) {
  const searchOffsets = { firstOffset: MIN_WIDTH_PIXELS, lastOffset: maxWidth };
  const rows = readProbeRows(rays, readProfile, searchOffsets);
  if (!rows) return null;

  const totals = unzip(rows).map(sum);
  const peak = totals.indexOf(Math.max(...totals));
  const tolerance = Math.round(1 + WIDTH_TOLERANCE_RATIO * (MIN_WIDTH_PIXELS + peak));
  const first = Math.max(0, peak - tolerance);
  const last = peak + tolerance;
  const support = getFraction(rows, (row) => hasSharpEdge(row.slice(first, last + 1)));
  const minTotal = MIN_PEAK_TO_MEDIAN_RATIO * getMedian(totals) + MIN_PEAK_SHARPNESS * rows.length;
  if (support < MIN_SUPPORT || totals[peak] < minTotal) return null;
  return { firstOffset: MIN_WIDTH_PIXELS + first, lastOffset: MIN_WIDTH_PIXELS + last };
}

/** Returns the outer ring of a border of even width around `innerRing`, or null. */
function findBorder(innerRing, { readProfile, readColor, convertToWorkingRay, scale }) {
  const rays = createRays(innerRing, RAY_LAYOUT);
  const widthLimit = MIN_WIDTH_PIXELS + MAX_WIDTH_RATIO * Math.sqrt(getPolygonArea(innerRing));
  const offsets = findBorderOffsets(
    rays,
    readProfile,
    Math.min(Math.round(widthLimit), MAX_WIDTH_PIXELS),
  );
  if (!offsets) return null;

  const outerOffset = offsets.lastOffset * scale + NEIGHBOR_DEPTH_WORKING_PIXELS;
  const endsAtNeighbor = (ray) =>
    readColor(convertToWorkingRay(ray), outerOffset) > MIN_NEIGHBOR_COLOR_DEVIATIONS;
  if (getFraction(rays, endsAtNeighbor) > MAX_NEIGHBOR_FRACTION) return null;
  const scoreRows = rays.map((ray) => readRow(ray, readProfile, offsets));
  return snapRing(rays, scoreRows, offsets.firstOffset, STEP_PENALTY);
}

function tracePrint(printRing, readProfile) {
  const points = resampleRing(printRing, RAY_LAYOUT.spacingPixels, RAY_LAYOUT.maxRayCount);
  const hull = getHullIndexes(points).map((index) => points[index]);
  return snapToNearestEdge(hull, readProfile, PRINT_SNAP);
}

/**
 * A border in the surface's own colour is invisible along part of its length, so a convex
 * `silhouette` holds some or none of it. Its even width around `printRing` gives the rest.
 */
export function addLowContrastBorder(silhouette, printRing, photoReader) {
  const area = getPolygonArea(silhouette);
  const containsPartOfBorder =
    printRing && area > MIN_SILHOUETTE_TO_PRINT_RATIO * getPolygonArea(printRing);
  const border =
    findBorder(silhouette, photoReader) ??
    (containsPartOfBorder &&
      findBorder(tracePrint(printRing, photoReader.readProfile), photoReader));
  return border && getPolygonArea(border) > MIN_BORDER_TO_SILHOUETTE_RATIO * area
    ? border
    : silhouette;
}
