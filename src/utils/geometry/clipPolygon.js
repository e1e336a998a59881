import { getCrossProduct, interpolatePoints } from "./point";
import { mapEdges } from "./polygon";

function clipToHalfPlane(points, [lineStart, lineEnd]) {
  const depths = points.map((point) => getCrossProduct(lineStart, lineEnd, point));
  const keptPoints = [];
  for (let index = 0; index < points.length; index += 1) {
    const nextIndex = (index + 1) % points.length;
    if (depths[index] >= 0) {
      keptPoints.push(points[index]);
    }
    if (depths[index] * depths[nextIndex] < 0) {
      const fraction = depths[index] / (depths[index] - depths[nextIndex]);
      keptPoints.push(interpolatePoints(points[index], points[nextIndex], fraction));
    }
  }
  return keptPoints;
}

/** The part of a polygon inside the convex, clockwise `boundary` (Sutherland–Hodgman). */
export function clipPolygon(points, boundary) {
  return mapEdges(boundary, (start, end) => [start, end]).reduce(clipToHalfPlane, points);
}
