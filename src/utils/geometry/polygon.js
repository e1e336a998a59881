import { getDistance, interpolatePoints } from "./point";

/** Returns `getValue(start, end, index)` for each edge of the closed polygon. */
export function mapEdges(points, getValue) {
  return points.map((start, index) => getValue(start, points[(index + 1) % points.length], index));
}

function sumOverEdges(points, getValue) {
  return mapEdges(points, getValue).reduce((total, value) => total + value, 0);
}

/** Positive when the vertices run clockwise on screen. */
export function getSignedArea(points) {
  return sumOverEdges(points, (start, end) => start.x * end.y - end.x * start.y) / 2;
}

export function getPolygonArea(points) {
  return Math.abs(getSignedArea(points));
}

export function getPerimeter(points) {
  return sumOverEdges(points, getDistance);
}

export function orientClockwise(points) {
  return getSignedArea(points) < 0 ? [...points].reverse() : points;
}

export function getBoundingBox(points) {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function isPointInPolygon({ x, y }, points) {
  const crossingCount = sumOverEdges(points, (start, end) => {
    const spansRow = start.y > y !== end.y > y;
    return Number(
      spansRow && x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x),
    );
  });
  return crossingCount % 2 === 1;
}

/** Returns `pointCount` points at equal distances along the boundary, from the first vertex. */
export function resamplePolygon(points, pointCount) {
  const spacing = getPerimeter(points) / pointCount;
  const samples = [];
  let edgeOffset = 0;
  points.forEach((start, index) => {
    const end = points[(index + 1) % points.length];
    const length = getDistance(start, end);
    while (samples.length < pointCount && samples.length * spacing < edgeOffset + length) {
      samples.push(interpolatePoints(start, end, (samples.length * spacing - edgeOffset) / length));
    }
    edgeOffset += length;
  });
  return samples;
}
