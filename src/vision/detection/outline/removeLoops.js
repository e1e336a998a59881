import { getCrossProduct } from "@/utils/geometry/point";
import { getCyclicItem } from "../ring";

const MAX_LOOP_HALF_LENGTH = 10;

function areEdgesCrossing(ring, firstIndex, secondIndex) {
  const separatesEnds = (lineIndex, edgeIndex) => {
    const start = getCyclicItem(ring, lineIndex);
    const end = getCyclicItem(ring, lineIndex + 1);
    const getSide = (index) => getCrossProduct(start, end, getCyclicItem(ring, index));
    return getSide(edgeIndex) * getSide(edgeIndex + 1) < 0;
  };
  return separatesEnds(firstIndex, secondIndex) && separatesEnds(secondIndex, firstIndex);
}

function isCusp(ring, index) {
  const { x, y } = ring[index];
  const previous = getCyclicItem(ring, index - 1);
  const next = getCyclicItem(ring, index + 1);
  return (x - previous.x) * (next.x - x) + (y - previous.y) * (next.y - y) < 0;
}

function findLoopPoints(ring, cuspIndex) {
  for (let start = cuspIndex - 1; start >= cuspIndex - MAX_LOOP_HALF_LENGTH; start -= 1) {
    for (let end = cuspIndex; end < cuspIndex + MAX_LOOP_HALF_LENGTH; end += 1) {
      if (end - start < ring.length / 4 && areEdgesCrossing(ring, start, end)) {
        return Array.from({ length: end - start }, (_, step) => getCyclicItem(ring, end - step));
      }
    }
  }
  return [];
}

/** Removes the small loops that form at a corner when points move along crossing normals. */
export function removeLoops(ring) {
  const loopPoints = new Set();
  ring.forEach((point, index) => {
    if (!isCusp(ring, index) || loopPoints.has(point)) return;
    findLoopPoints(ring, index).forEach((loopPoint) => loopPoints.add(loopPoint));
  });
  return ring.filter((point) => !loopPoints.has(point));
}
