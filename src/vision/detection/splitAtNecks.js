import { getPolygonArea } from "@/utils/geometry/polygon";
import { getMeanPoint } from "@/utils/geometry/point";
import { getOutwardNormal, getSolidity, offsetPoint, sliceRing } from "./ring";

const PROBE_COUNT = 140;
const MAX_NECK_RATIO = 0.35;
const MIN_PART_SHARE = 0.1;

function findNeck(ring, minArea) {
  const stride = Math.ceil(ring.length / PROBE_COUNT);
  const probes = ring.filter((_, index) => index % stride === 0);
  const totalArea = getPolygonArea(probes);
  const minPartArea = Math.max(minArea, MIN_PART_SHARE * totalArea);
  let neck = null;
  let bestRatio = MAX_NECK_RATIO ** 2;
  probes.forEach((start, startIndex) => {
    let area = 0;
    let previousX = 0;
    let previousY = 0;
    for (let endIndex = startIndex + 1; endIndex < probes.length; endIndex += 1) {
      const x = probes[endIndex].x - start.x;
      const y = probes[endIndex].y - start.y;
      area += (previousX * y - previousY * x) / 2;
      previousX = x;
      previousY = y;
      const partArea = area < totalArea / 2 ? area : totalArea - area;
      if (partArea > minPartArea && x * x + y * y < bestRatio * partArea) {
        bestRatio = (x * x + y * y) / partArea;
        neck = [startIndex * stride, endIndex * stride];
      }
    }
  });
  return neck;
}

function showsSurface(start, end, { getColor }) {
  const middle = getMeanPoint([start, end]);
  const normal = getOutwardNormal(start, end);
  return Math.min(
    ...[-4, -3, -2, -1, 0, 1, 2, 3, 4].map((offset) => {
      const { x, y } = offsetPoint(middle, normal, offset);
      return getColor(x, y);
    }),
  );
}

export function splitAtNecks(ring, maps) {
  const neck = findNeck(ring, 0.003 * maps.width * maps.height);
  if (!neck) return [ring];
  const [startIndex, endIndex] = neck;
  const parts = [
    sliceRing(ring, startIndex, endIndex),
    sliceRing(ring, endIndex, startIndex),
  ].flatMap((part) => splitAtNecks(part, maps));
  const gap = showsSurface(ring[startIndex], ring[endIndex], maps);
  const solidities = parts.map((part) => getSolidity(part.filter((_, index) => index % 4 === 0)));
  return gap < 5 || solidities.every((value) => value > 0.93) ? parts : [ring];
}
