import range from "lodash/range";
import { getDistance, interpolatePoints } from "@/utils/geometry/point";
import { getPolygonArea, mapEdges } from "@/utils/geometry/polygon";
import { getHullIndexes, getOutwardNormal, getSolidity, offsetPoint, sliceRing } from "../ring";
import { readSharpness } from "./readSharpness";

const MIN_AREA_FRACTION = 0.006;
const MIN_MOUTH_PIXELS = 30;
const MIN_MEAN_DEPTH_PIXELS = 5;
const MAX_BULGE = { ratio: 0.25, pixels: 40 };
const END_SHIFTS_PIXELS = [-1, 0, 1];
const PROBE_FRACTIONS = range(0.1, 0.91, 0.05);
const NOISE_DEVIATIONS = 6;
const MIN_SHARPNESS = 0.2;
const MIN_CLOSED_SOLIDITY = 0.92;
const MIN_SUPPORT = 0.75;

/** The height of a parabola that is 0 at both ends of the mouth and 1 in its middle. */
function getArcHeight(fraction) {
  return 4 * fraction * (1 - fraction);
}

/** Returns the points of a line or outward arc from `start` to `end` that follows an edge, or null. */
function findFaintEdge(start, end, readProfile) {
  const normal = getOutwardNormal(start, end);
  const maxBulge = Math.round(
    Math.min(MAX_BULGE.ratio * getDistance(start, end), MAX_BULGE.pixels),
  );
  const span = { firstOffset: -1, lastOffset: maxBulge + 1, noiseDeviations: NOISE_DEVIATIONS };
  const probes = PROBE_FRACTIONS.map((fraction) => {
    const point = interpolatePoints(start, end, fraction);
    const { sharpnesses } = readSharpness(readProfile, { point, normal }, span);
    return { point, sharpnesses, height: getArcHeight(fraction) };
  });

  let best = { bulge: 0, hitCount: 0 };
  for (const bulge of range(maxBulge)) {
    for (const shift of END_SHIFTS_PIXELS) {
      const { length: hitCount } = probes.filter(
        ({ sharpnesses, height }) =>
          sharpnesses[Math.round(bulge * height) + shift - span.firstOffset] > MIN_SHARPNESS,
      );
      if (hitCount > best.hitCount) best = { bulge, hitCount };
    }
  }
  if (best.hitCount < MIN_SUPPORT * probes.length) return null;
  return probes.map(({ point, height }) => offsetPoint(point, normal, best.bulge * height));
}

/**
 * A part of a magnet in the surface's colour leaves a concavity in `ring`. Its edge may be too faint
 * for any one pixel, yet show along the whole mouth, which is then closed.
 */
export function closeConcavities(ring, readProfile) {
  const minArea = MIN_AREA_FRACTION * getPolygonArea(ring);
  const closedRing = mapEdges(getHullIndexes(ring), (startIndex, endIndex) => {
    const concavity = sliceRing(ring, startIndex, endIndex);
    const [start, end] = [ring[startIndex], ring[endIndex]];
    const mouthWidth = getDistance(start, end);
    const isLarge =
      mouthWidth > MIN_MOUTH_PIXELS &&
      getPolygonArea(concavity) > Math.max(minArea, MIN_MEAN_DEPTH_PIXELS * mouthWidth);
    const edge = isLarge && findFaintEdge(start, end, readProfile);
    return edge ? [start, ...edge] : concavity.slice(0, -1);
  }).flat();
  // The concavities of an irregular shape are real, whatever shadow or grain lies across them.
  return closedRing.length !== ring.length && getSolidity(closedRing) > MIN_CLOSED_SOLIDITY
    ? closedRing
    : ring;
}
