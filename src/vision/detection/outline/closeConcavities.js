import range from "lodash/range";
import { getDistance, interpolatePoints } from "@/utils/geometry/point";
import { getPolygonArea, mapEdges } from "@/utils/geometry/polygon";
import { getHullIndexes, getOutwardNormal, getSolidity, offsetPoint, sliceRing } from "../ring";
import { readSharpness } from "./readSharpness";

const MIN_AREA_FRACTION = 0.006;
const MIN_CHORD_LENGTH_PIXELS = 30;
const MIN_MEAN_DEPTH_PIXELS = 5;
const MAX_ARC_HEIGHT = { ratio: 0.25, pixels: 40 };
const END_SHIFTS_PIXELS = [-1, 0, 1];
const PROBE_FRACTIONS = range(0.1, 0.91, 0.05);
const NOISE_DEVIATIONS = 6;
const MIN_SHARPNESS = 0.2;
const MIN_CLOSED_SOLIDITY = 0.92;
const MIN_SUPPORT = 0.75;

/** The height of a parabola that is 0 at both ends of the chord and 1 in its middle. */
function getUnitArcHeight(fraction) {
  return 4 * fraction * (1 - fraction);
}

/** Returns the points of a line or outward arc from `start` to `end` that follows an edge, or null. */
function findWeakEdge(start, end, readProfile) {
  const normal = getOutwardNormal(start, end);
  const maxArcHeight = Math.round(
    Math.min(MAX_ARC_HEIGHT.ratio * getDistance(start, end), MAX_ARC_HEIGHT.pixels),
  );
  const span = { firstOffset: -1, lastOffset: maxArcHeight + 1, noiseDeviations: NOISE_DEVIATIONS };
  const probes = PROBE_FRACTIONS.map((fraction) => {
    const point = interpolatePoints(start, end, fraction);
    const { sharpnesses } = readSharpness(readProfile, { point, normal }, span);
    return { point, sharpnesses, unitHeight: getUnitArcHeight(fraction) };
  });

  let best = { arcHeight: 0, hitCount: 0 };
  for (const arcHeight of range(maxArcHeight)) {
    for (const shift of END_SHIFTS_PIXELS) {
      const { length: hitCount } = probes.filter(
        ({ sharpnesses, unitHeight }) =>
          sharpnesses[Math.round(arcHeight * unitHeight) + shift - span.firstOffset] >
          MIN_SHARPNESS,
      );
      if (hitCount > best.hitCount) best = { arcHeight, hitCount };
    }
  }
  if (best.hitCount < MIN_SUPPORT * probes.length) return null;
  return probes.map(({ point, unitHeight }) =>
    offsetPoint(point, normal, best.arcHeight * unitHeight),
  );
}

/**
 * A part of a magnet in the surface's colour leaves a concavity in `ring`. Its edge may be too weak
 * for any one pixel, yet detectable along the whole chord of the concavity, which is then closed.
 */
export function closeConcavities(ring, readProfile) {
  const minArea = MIN_AREA_FRACTION * getPolygonArea(ring);
  const closedRing = mapEdges(getHullIndexes(ring), (startIndex, endIndex) => {
    const concavity = sliceRing(ring, startIndex, endIndex);
    const [start, end] = [ring[startIndex], ring[endIndex]];
    const chordLength = getDistance(start, end);
    const isLarge =
      chordLength > MIN_CHORD_LENGTH_PIXELS &&
      getPolygonArea(concavity) > Math.max(minArea, MIN_MEAN_DEPTH_PIXELS * chordLength);
    const edge = isLarge && findWeakEdge(start, end, readProfile);
    return edge ? [start, ...edge] : concavity.slice(0, -1);
  }).flat();
  // The concavities of an irregular shape are real, whatever shadow or grain lies across them.
  return closedRing.length !== ring.length && getSolidity(closedRing) > MIN_CLOSED_SOLIDITY
    ? closedRing
    : ring;
}
