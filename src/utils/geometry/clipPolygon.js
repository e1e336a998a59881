import { getCrossProduct, interpolatePoints } from "./point";
import { mapEdges } from "./polygon";

function clipToHalfPlane(points, [lineStart, lineEnd]) {
  return mapEdges(points, (start, end) => {
    const startDepth = getCrossProduct(lineStart, lineEnd, start);
    const endDepth = getCrossProduct(lineStart, lineEnd, end);
    const keptPoints = startDepth >= 0 ? [start] : [];
    if (startDepth * endDepth < 0) {
      keptPoints.push(interpolatePoints(start, end, startDepth / (startDepth - endDepth)));
    }
    return keptPoints;
  }).flat();
}

/** The part of a polygon inside the convex, clockwise `boundary` (Sutherland–Hodgman). */
export function clipPolygon(points, boundary) {
  return mapEdges(boundary, (start, end) => [start, end]).reduce(clipToHalfPlane, points);
}
