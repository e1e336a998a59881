// A ring is a closed polygon that runs clockwise on screen, so its normals point outward.
// A ray is `{ point, normal }`: a point of a ring and its unit normal.
import sortBy from "lodash/sortBy";
import { getCrossProduct } from "@/utils/geometry/point";
import { getPerimeter, getPolygonArea, resamplePolygon } from "@/utils/geometry/polygon";

const MIN_POINT_COUNT = 16;

export function getCyclicItem(items, index) {
  return items[(index + items.length) % items.length];
}

/** Spaces points `spacing` apart, or wider where that would exceed `maxPointCount`. */
export function resampleRing(ring, spacing, maxPointCount) {
  const pointCount = Math.min(Math.round(getPerimeter(ring) / spacing), maxPointCount);
  return resamplePolygon(ring, Math.max(pointCount, MIN_POINT_COUNT));
}

export function smoothRing(ring) {
  return ring.map(({ x, y }, index) => {
    const previous = getCyclicItem(ring, index - 1);
    const next = getCyclicItem(ring, index + 1);
    return { x: (previous.x + 2 * x + next.x) / 4, y: (previous.y + 2 * y + next.y) / 4 };
  });
}

export function getOutwardNormal(start, end) {
  const length = Math.hypot(end.x - start.x, end.y - start.y) || 1;
  return { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
}

/** The point at `index`, with the normal of the chord between its neighbours `span` points away. */
export function getRay(ring, index, span) {
  const normal = getOutwardNormal(
    getCyclicItem(ring, index - span),
    getCyclicItem(ring, index + span),
  );
  return { point: ring[index], normal };
}

/** At most `count` evenly spread indexes into `items`. */
export function getSpreadIndexes(items, count) {
  const length = Math.min(count, items.length);
  return Array.from({ length }, (_, index) => Math.floor((index * items.length) / length));
}

/** The ascending indexes of the points on the convex hull, by Andrew's monotone chain. */
export function getHullIndexes(ring) {
  const indexes = [...ring.keys()].sort(
    (first, second) => ring[first].x - ring[second].x || ring[first].y - ring[second].y,
  );
  const buildChain = (sortedIndexes) => {
    const chain = [];
    for (const index of sortedIndexes) {
      while (
        chain.length > 1 &&
        getCrossProduct(ring[chain.at(-2)], ring[chain.at(-1)], ring[index]) <= 0
      ) {
        chain.pop();
      }
      chain.push(index);
    }
    return chain.slice(1);
  };
  return sortBy([...buildChain(indexes), ...buildChain(indexes.reverse())]);
}

/** The ring's fraction of the area of its convex hull. */
export function getSolidity(ring) {
  return getPolygonArea(ring) / getPolygonArea(getHullIndexes(ring).map((index) => ring[index]));
}

/** The points from `startIndex` to `endIndex`, both included, wrapping past the last point. */
export function sliceRing(ring, startIndex, endIndex) {
  return startIndex <= endIndex
    ? ring.slice(startIndex, endIndex + 1)
    : [...ring.slice(startIndex), ...ring.slice(0, endIndex + 1)];
}

export function offsetPoint({ x, y }, direction, distance) {
  return { x: x + distance * direction.x, y: y + distance * direction.y };
}
