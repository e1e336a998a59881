import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { getMeanPoint, interpolatePoints } from "@/utils/geometry/point";
import { isPointInPolygon } from "@/utils/geometry/polygon";
import { getFraction } from "@/utils/statistics";
import { getOverlapFraction } from "../box";
import { getSpreadIndexes } from "../ring";
import { isCluster } from "./isCluster";

const SUPPORT_EXPONENT = 4;
const CONVEX_SOLIDITY = 0.985;
const CONVEX_WEIGHT = 1.06;
const ON_FRAME_WEIGHT = 0.9;
const CONTRAST_EXPONENT = 0.03;
// A ring found by its edges lies this much farther out than one found by colour alone.
const EDGE_BAND_PIXELS = 1.3;
const MIN_WEIGHT_GAIN_RATIO = 1.01;

const SAME_BOUNDS_OVERLAP_FRACTION = 0.8;
const PROBE_COUNT = 7;
const PROBE_DEPTH_RATIO = 0.3;
const MIN_PROBE_FRACTION = 0.4;

/** The area of a region, made comparable between levels. */
export function getNetArea({ area, perimeter, level }) {
  return level.minEdge ? area - EDGE_BAND_PIXELS * perimeter : area;
}

function getWeight(region) {
  const { support, lowContrast, solidity, frameFraction } = region;
  const quality = support ** SUPPORT_EXPONENT * lowContrast ** CONTRAST_EXPONENT;
  const prior =
    (solidity > CONVEX_SOLIDITY ? CONVEX_WEIGHT : 1) * (frameFraction > 0 ? ON_FRAME_WEIGHT : 1);
  return getNetArea(region) * quality * prior;
}

export function isPartOf(part, { bounds, polygon }) {
  const overlapFraction = getOverlapFraction(bounds, part.bounds);
  if (overlapFraction === 0) return false;
  if (overlapFraction > SAME_BOUNDS_OVERLAP_FRACTION) return true;
  const center = getMeanPoint(part.polygon);
  const isInside = (index) =>
    isPointInPolygon(interpolatePoints(part.polygon[index], center, PROBE_DEPTH_RATIO), polygon);
  return getFraction(getSpreadIndexes(part.polygon, PROBE_COUNT), isInside) > MIN_PROBE_FRACTION;
}

/** Reduces nested and repeated `proposals` to the disjoint regions that explain them best. */
export function selectRegions(proposals, evidence) {
  let selected = [];
  for (const region of sortBy(proposals, "area")) {
    const parts = selected.filter((other) => isPartOf(other, region));
    const minWeight = sumBy(parts, getWeight) * MIN_WEIGHT_GAIN_RATIO;
    if (getWeight(region) > minWeight && !isCluster(region, parts, evidence)) {
      selected = [...selected.filter((other) => !parts.includes(other)), region];
    }
  }
  return selected;
}
