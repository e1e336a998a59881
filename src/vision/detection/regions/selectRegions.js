import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { getMeanPoint, interpolatePoints } from "@/utils/geometry/point";
import { isPointInPolygon } from "@/utils/geometry/polygon";
import { getRay, getSpreadIndexes, offsetPoint } from "../ring";
import { getMedian, getShare } from "../statistics";

const SUPPORT_EXPONENT = 4;
const ON_FRAME_WEIGHT = 0.9;
// A larger ring must gain more than a thin band along its boundary, which is usually shadow.
const MIN_GAIN_FOR_DISC = 0.025;

const SAME_BOUNDS_OVERLAP_SHARE = 0.8;
const PROBE_COUNT = 7;
const PROBE_DEPTH_RATIO = 0.3;
const MIN_PROBE_SHARE = 0.4;

const MIN_MEMBER_TO_LARGEST_RATIO = 0.12;
const MIN_MEMBER_SUPPORT = 0.8;
const MAX_MEMBER_ISOLATION_LOSS = 0.08;
// The members' solidity, its excess over that of the whole, and their share of the whole's area.
const IRREGULAR_CLUSTER = { minSolidity: 0, minSolidityGain: 0.02, minCoverage: 0.8 };
const CONVEX_CLUSTER = { minSolidity: 0.9, minSolidityGain: 0.08, minCoverage: 0.55 };
const ALIGNED_CLUSTER = { minSolidity: 0.96, minSolidityGain: -0.04, minCoverage: 0.85 };
const GAP_PROBE_COUNT = 24;
const GAP_REACH_PIXELS = 10;
const MIN_GAP_DARKNESS = 0.06;

function getWeight({ area, support, frameShare }) {
  return area * support ** SUPPORT_EXPONENT * (frameShare > 0 ? ON_FRAME_WEIGHT : 1);
}

function getOverlapArea(first, second) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > 0 && height > 0 ? width * height : 0;
}

export function isPartOf(part, { bounds, polygon }) {
  const overlapShare = getOverlapArea(part.bounds, bounds) / (bounds.width * bounds.height);
  if (overlapShare === 0) return false;
  if (overlapShare > SAME_BOUNDS_OVERLAP_SHARE) return true;
  const center = getMeanPoint(part.polygon);
  const isInside = (index) =>
    isPointInPolygon(interpolatePoints(part.polygon[index], center, PROBE_DEPTH_RATIO), polygon);
  return getShare(getSpreadIndexes(part.polygon, PROBE_COUNT), isInside) > MIN_PROBE_SHARE;
}

/** A gap between magnets lies in shade, unlike a pale line printed across one magnet. */
function hasShadedGap({ ring }, { polygon }, { readDarkness }) {
  const gapRays = getSpreadIndexes(ring, GAP_PROBE_COUNT)
    .map((index) => getRay(ring, index, 3))
    .filter(({ point, normal }) =>
      isPointInPolygon(offsetPoint(point, normal, GAP_REACH_PIXELS), polygon),
    );
  return getMedian(gapRays.map((ray) => readDarkness(ray, 1))) > MIN_GAP_DARKNESS;
}

/** Whether `region` is several of its `parts`, joined across narrow gaps or by shadows. */
function isCluster(region, parts, evidence) {
  const largestArea = Math.max(...parts.map(({ area }) => area));
  const members = parts.filter(
    ({ area, support, isolation }) =>
      area > MIN_MEMBER_TO_LARGEST_RATIO * largestArea &&
      support > MIN_MEMBER_SUPPORT &&
      isolation > region.isolation - MAX_MEMBER_ISOLATION_LOSS,
  );
  if (members.length < 2) return false;
  const memberArea = sumBy(members, "area");
  const solidity = sumBy(members, (member) => member.area * member.solidity) / memberArea;
  const solidityGain = solidity - region.solidity;
  const matchesKind = (kind) =>
    solidity > kind.minSolidity &&
    solidityGain > kind.minSolidityGain &&
    memberArea > kind.minCoverage * region.area;
  return (
    matchesKind(IRREGULAR_CLUSTER) ||
    matchesKind(CONVEX_CLUSTER) ||
    (matchesKind(ALIGNED_CLUSTER) && hasShadedGap(members[0], region, evidence))
  );
}

/** Reduces nested and repeated `proposals` to the disjoint regions that explain them best. */
export function selectRegions(proposals, evidence) {
  let selected = [];
  for (const region of sortBy(proposals, "area")) {
    const parts = selected.filter((other) => isPartOf(other, region));
    const minWeight = sumBy(parts, getWeight) * (1 + MIN_GAIN_FOR_DISC / region.compactness);
    if (getWeight(region) > minWeight && !isCluster(region, parts, evidence)) {
      selected = [...selected.filter((other) => !parts.includes(other)), region];
    }
  }
  return selected;
}
