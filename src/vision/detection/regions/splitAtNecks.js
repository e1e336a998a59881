import range from "lodash/range";
import { interpolatePoints } from "@/utils/geometry/point";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { getOutwardNormal, getSpreadIndexes, sliceRing } from "../ring";
import { measureRegion } from "./measureRegion";

const MAX_PROBE_COUNT = 140;
const PROBE_SPACING_PIXELS = 5;
// The neck's width over the square root of the smaller part's area.
const MAX_NECK_RATIO = 0.35;
const MIN_PART_TO_REGION_RATIO = 0.1;
const MIN_PART_TO_PHOTO_RATIO = 0.003;
const MIN_PART_AREA_PIXELS = 200;
const CONVEX_SOLIDITY = 0.94;
const MIN_PEER_AREA_RATIO = 0.3;
const GAP_OFFSETS_PIXELS = range(-2, 3);
const GAP_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const MAX_GAP_COLOR_DEVIATIONS = 5;

/** Returns the two indexes of `ring` whose chord is shortest for the area that it cuts off. */
function findNeck(ring, minArea) {
  const probeCount = Math.min(MAX_PROBE_COUNT, Math.ceil(ring.length / PROBE_SPACING_PIXELS));
  const indexes = getSpreadIndexes(ring, probeCount);
  const probes = indexes.map((index) => ring[index]);
  const totalArea = getPolygonArea(probes);
  let neck = null;
  let bestSquaredRatio = MAX_NECK_RATIO ** 2;
  probes.forEach((start, startIndex) => {
    let sweptArea = 0;
    let previousX = 0;
    let previousY = 0;
    for (let endIndex = startIndex + 1; endIndex < probes.length; endIndex += 1) {
      const x = probes[endIndex].x - start.x;
      const y = probes[endIndex].y - start.y;
      sweptArea += (previousX * y - previousY * x) / 2;
      previousX = x;
      previousY = y;
      const partArea = sweptArea < totalArea / 2 ? sweptArea : totalArea - sweptArea;
      if (partArea > minArea && x * x + y * y < bestSquaredRatio * partArea) {
        bestSquaredRatio = (x * x + y * y) / partArea;
        neck = [indexes[startIndex], indexes[endIndex]];
      }
    }
  });
  return neck;
}

/** Whether every path across the chord from `start` to `end` passes over the surface. */
function hasGap(start, end, { readColor }) {
  const normal = getOutwardNormal(start, end);
  return GAP_FRACTIONS.every((fraction) => {
    const ray = { point: interpolatePoints(start, end, fraction), normal };
    return GAP_OFFSETS_PIXELS.some((offset) => readColor(ray, offset) < MAX_GAP_COLOR_DEVIATIONS);
  });
}

/** Separates magnets that touch or nearly touch, and keeps one magnet with a thin part whole. */
export function splitAtNecks(region, evidence) {
  const { ring, area, solidity } = region;
  const minArea = Math.max(
    MIN_PART_TO_REGION_RATIO * area,
    MIN_PART_TO_PHOTO_RATIO * evidence.width * evidence.height,
    MIN_PART_AREA_PIXELS,
  );
  const neck = solidity < CONVEX_SOLIDITY && findNeck(ring, minArea);
  if (!neck) return [region];

  const [startIndex, endIndex] = neck;
  const parts = [
    sliceRing(ring, startIndex, endIndex),
    sliceRing(ring, endIndex, startIndex),
  ].flatMap((partRing) => splitAtNecks(measureRegion(partRing, evidence), evidence));
  const minPeerArea = MIN_PEER_AREA_RATIO * Math.max(...parts.map((part) => part.area));
  const areConvexPeers = parts.every(
    (part) => part.solidity >= CONVEX_SOLIDITY && part.area > minPeerArea,
  );
  return areConvexPeers || hasGap(ring[startIndex], ring[endIndex], evidence) ? parts : [region];
}
