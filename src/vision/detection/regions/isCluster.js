import sumBy from "lodash/sumBy";
import { isPointInPolygon } from "@/utils/geometry/polygon";
import { getMedian } from "@/utils/statistics";
import { getRay, getSpreadIndexes, offsetPoint } from "../ring";
import { meetsMinimums } from "./meetsMinimums";

const MIN_MEMBER_TO_LARGEST_RATIO = 0.12;
const MIN_MEMBER_SUPPORT = 0.8;
const MAX_NARROW_OPENING_PIXELS = 2;
const MIN_WHOLE_SOLIDITY = 0.9;
// Minimum values of the members' measures. A gain is their excess over the whole.
const IRREGULAR_CLUSTER = { coverage: 0.8, solidityGain: 0.04, isolationGain: -0.05 };
const CONVEX_CLUSTER = { coverage: 0.55, solidity: 0.9, solidityGain: 0.08, isolationGain: -0.1 };
const ALIGNED_CLUSTER = { coverage: 0.85, solidity: 0.96, isolationGain: -0.25 };
const GAP_PROBE_COUNT = 24;
const GAP_PROBE_DISTANCE_PIXELS = 10;
const MIN_GAP_DARKNESS = 0.06;

/** A gap between magnets lies in shade, unlike a pale line printed across one magnet. */
function hasShadedGap({ ring }, { polygon }, { readDarkness }) {
  const gapRays = getSpreadIndexes(ring, GAP_PROBE_COUNT)
    .map((index) => getRay(ring, index, 3))
    .filter(({ point, normal }) =>
      isPointInPolygon(offsetPoint(point, normal, GAP_PROBE_DISTANCE_PIXELS), polygon),
    );
  return getMedian(gapRays.map((ray) => readDarkness(ray, 1))) > MIN_GAP_DARKNESS;
}

/** A wide opening also cuts one irregular magnet at its thin parts. */
function isWholeMagnet({ support, solidity, level }) {
  const mayBeFragment =
    level.openingRadius > MAX_NARROW_OPENING_PIXELS && solidity < MIN_WHOLE_SOLIDITY;
  return support > MIN_MEMBER_SUPPORT && !mayBeFragment;
}

/** Whether `region` is several of its `parts`, joined across narrow gaps or by shadows. */
export function isCluster(region, parts, evidence) {
  const largestArea = Math.max(...parts.map(({ area }) => area));
  const members = parts.filter(
    (part) => part.area > MIN_MEMBER_TO_LARGEST_RATIO * largestArea && isWholeMagnet(part),
  );
  if (members.length < 2) return false;
  const memberArea = sumBy(members, "area");
  const getMean = (measure) =>
    sumBy(members, (member) => member.area * member[measure]) / memberArea;
  const measures = {
    coverage: memberArea / region.area,
    solidity: getMean("solidity"),
    solidityGain: getMean("solidity") - region.solidity,
    isolationGain: getMean("isolation") - region.isolation,
  };
  return (
    meetsMinimums(measures, IRREGULAR_CLUSTER) ||
    meetsMinimums(measures, CONVEX_CLUSTER) ||
    (meetsMinimums(measures, ALIGNED_CLUSTER) && hasShadedGap(members[0], region, evidence))
  );
}
