import { clipPolygon } from "@/utils/geometry/clipPolygon";
import { getPolygonArea } from "@/utils/geometry/polygon";

const MIN_OVERLAP_RATIO = 0.5;

/** Whether most of the smaller of two candidates lies inside the other. */
export function isSameMagnet(first, second) {
  // clipPolygon needs a convex boundary. Each term is an upper bound of the outlines' overlap.
  const overlapArea = Math.min(
    getPolygonArea(clipPolygon(first.outline, second.cropQuad)),
    getPolygonArea(clipPolygon(second.outline, first.cropQuad)),
  );
  const smallerArea = Math.min(getPolygonArea(first.outline), getPolygonArea(second.outline));
  return overlapArea > MIN_OVERLAP_RATIO * smallerArea;
}
