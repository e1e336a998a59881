import clamp from "lodash/clamp";
import sum from "lodash/sum";
import {
  getBorderDistance,
  getDistance,
  getMeanPoint,
  subtractPoints,
} from "@/utils/geometry/point";
import { getBoundingBox, getPerimeter, getPolygonArea } from "@/utils/geometry/polygon";
import { getMedian, getQuantile, getFraction } from "@/utils/statistics";
import { getCyclicItem, getRay, getSolidity, getSpreadIndexes } from "../ring";

const MAX_SAMPLE_COUNT = 64;
const MIN_SAMPLE_SPACING_PIXELS = 6;
const NORMAL_SPAN_PIXELS = 3;
const FRAME_MARGIN_PIXELS = 2;

const STRAIGHT_STEP_PIXELS = 5;
const STRAIGHT_STEP_COUNT = 4;
const MIN_STRAIGHTNESS = 0.975;
// A straight boundary is rarely texture, so it needs less contrast than a ragged one.
const STRAIGHT_CONTRAST_DEVIATIONS = 3.3;
const RAGGED_CONTRAST_DEVIATIONS = 12;
const RAGGED_CONTRAST_TO_MEDIAN_RATIO = 0.3;

const LOW_CONTRAST_QUANTILE = 0.1;
const MAX_SURFACE_COLOR_DEVIATIONS = 4;
const CONTENT_DEPTH_COUNT = 7;
const CONTENT_QUANTILE = 0.85;

function isOnFrame(point, size) {
  return getBorderDistance(point, size) < FRAME_MARGIN_PIXELS;
}

/** How far the evidence just inside the boundary (negative offsets) exceeds that outside it. */
function getContrast(ray, { readEdge, readColor }) {
  const edge = Math.max(readEdge(ray, 1), readEdge(ray, 0), readEdge(ray, -1), readEdge(ray, -2.5));
  const edgeContrast = edge - Math.min(readEdge(ray, 3), readEdge(ray, 5));
  return Math.max(edgeContrast, readColor(ray, -3) - 2 * readColor(ray, 3));
}

function isStraightFrom(ring, index, direction) {
  let end = ring[index];
  let pathLength = 0;
  for (let count = 1; count <= STRAIGHT_STEP_COUNT; count += 1) {
    const next = getCyclicItem(ring, index + direction * count * STRAIGHT_STEP_PIXELS);
    pathLength += getDistance(end, next);
    end = next;
  }
  return getDistance(ring[index], end) > MIN_STRAIGHTNESS * pathLength;
}

function getSupport(ring, indexes, contrasts) {
  const raggedContrast = Math.max(
    RAGGED_CONTRAST_DEVIATIONS,
    RAGGED_CONTRAST_TO_MEDIAN_RATIO * getMedian(contrasts),
  );
  const supports = contrasts.map((contrast, sampleIndex) => {
    if (contrast >= raggedContrast) return 1;
    const index = indexes[sampleIndex];
    const isStraight = isStraightFrom(ring, index, 1) || isStraightFrom(ring, index, -1);
    const required = isStraight ? STRAIGHT_CONTRAST_DEVIATIONS : raggedContrast;
    // Rises from 0 at half the required contrast.
    return clamp((2 * contrast) / required - 1, 0, 1);
  });
  return sum(supports) / Math.max(supports.length, 1);
}

function hasSurfaceOutside(ray, { readColor }) {
  return (
    Math.min(readColor(ray, 2), readColor(ray, 4), readColor(ray, 8)) < MAX_SURFACE_COLOR_DEVIATIONS
  );
}

function getContent(polygon, { readEdge, readColor }) {
  const center = getMeanPoint(polygon);
  const values = polygon.map((point, index) => {
    const towardCenter = { point, normal: subtractPoints(center, point) };
    const fraction = ((index % CONTENT_DEPTH_COUNT) + 0.5) / CONTENT_DEPTH_COUNT;
    return Math.max(readColor(towardCenter, fraction), readEdge(towardCenter, fraction));
  });
  return getQuantile(values, CONTENT_QUANTILE);
}

/**
 * Describes the region inside `ring`, whose points are one working pixel apart:
 * - `polygon`: a few of those points
 * - `support`: the fraction of the boundary, off the frame, that follows an edge or a colour step
 * - `lowContrast`: the contrast of the weakest part of that boundary, in standard deviations
 * - `isolation`: the fraction of that boundary with the surface outside it
 * - `frameFraction`: the fraction of the boundary on the frame
 * - `content`: the evidence inside, in standard deviations
 * - `compactness`: 1 for a disc, and near 0 for a line
 */
export function measureRegion(ring, evidence) {
  const sampleCount = Math.min(
    MAX_SAMPLE_COUNT,
    Math.ceil(ring.length / MIN_SAMPLE_SPACING_PIXELS),
  );
  const indexes = getSpreadIndexes(ring, sampleCount);
  const polygon = indexes.map((index) => ring[index]);
  const innerIndexes = indexes.filter((index) => !isOnFrame(ring[index], evidence));
  const rays = innerIndexes.map((index) => getRay(ring, index, NORMAL_SPAN_PIXELS));
  const contrasts = rays.map((ray) => getContrast(ray, evidence));
  const perimeter = getPerimeter(polygon);
  const area = getPolygonArea(polygon);
  return {
    ring,
    polygon,
    area,
    perimeter,
    bounds: getBoundingBox(polygon),
    support: getSupport(ring, innerIndexes, contrasts),
    lowContrast: Math.max(1, getQuantile(contrasts, LOW_CONTRAST_QUANTILE)),
    isolation: getFraction(rays, (ray) => hasSurfaceOutside(ray, evidence)),
    frameFraction: 1 - rays.length / polygon.length,
    content: getContent(polygon, evidence),
    compactness: (4 * Math.PI * area) / perimeter ** 2,
    solidity: getSolidity(polygon),
  };
}
