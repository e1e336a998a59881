import { getDistance, interpolatePoints } from "./point";

// These functions run on dense outlines without a JIT compiler, where loops beat callbacks.

/** Returns `getValue(start, end, index)` for each edge of the closed polygon. */
export function mapEdges(points, getValue) {
  return points.map((start, index) => getValue(start, points[(index + 1) % points.length], index));
}

/** Positive when the vertices run clockwise on screen. */
export function getSignedArea(points) {
  let doubledArea = 0;
  let start = points.at(-1);
  for (const end of points) {
    doubledArea += start.x * end.y - end.x * start.y;
    start = end;
  }
  return doubledArea / 2;
}

export function getPolygonArea(points) {
  return Math.abs(getSignedArea(points));
}

export function getPerimeter(points) {
  let perimeter = 0;
  let start = points.at(-1);
  for (const end of points) {
    perimeter += getDistance(start, end);
    start = end;
  }
  return perimeter;
}

export function orientClockwise(points) {
  return getSignedArea(points) < 0 ? [...points].reverse() : points;
}

export function getBoundingBox(points) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    left = x < left ? x : left;
    top = y < top ? y : top;
    right = x > right ? x : right;
    bottom = y > bottom ? y : bottom;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function isPointInPolygon({ x, y }, points) {
  let isInside = false;
  let start = points.at(-1);
  for (const end of points) {
    const spansRow = start.y > y !== end.y > y;
    if (spansRow && x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x)) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

/** Returns `pointCount` points at equal distances along the boundary, from the first vertex. */
export function resamplePolygon(points, pointCount) {
  const spacing = getPerimeter(points) / pointCount;
  const samples = [];
  let edgeOffset = 0;
  for (let index = 0; index < points.length; index += 1) {
    const start = points[index];
    const end = points[(index + 1) % points.length];
    const length = getDistance(start, end);
    while (samples.length < pointCount && samples.length * spacing < edgeOffset + length) {
      samples.push(interpolatePoints(start, end, (samples.length * spacing - edgeOffset) / length));
    }
    edgeOffset += length;
  }
  return samples;
}
