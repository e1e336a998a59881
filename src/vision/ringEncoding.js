import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { ORIGIN, scalePoint } from "@/utils/geometry/point";
import { getPolygonArea } from "@/utils/geometry/polygon";

// `cropOptions.rings` holds the outline and then its holes. Each ring is a flat list of integer
// steps x, y from the previous vertex, on a grid of GRID_SIZE cells along the photo's long edge.

const GRID_SIZE = 16384;
const MIN_TOLERANCE_CELLS = 2;
const TOLERANCE_GROWTH = 1.4;

// These bound the JSON that is stored and synced with each magnet to about 5 KB.
const MAX_VERTEX_COUNT = 600;
const MAX_HOLE_COUNT = 24;

function getCellsPerPixel({ width, height }) {
  return GRID_SIZE / Math.max(width, height);
}

function simplifyRings(cv, rings, tolerance) {
  const simplifiedRings = rings.map((ring) => cv.simplifyPolygon(ring, tolerance));
  return sumBy(simplifiedRings, "length") <= MAX_VERTEX_COUNT
    ? simplifiedRings
    : simplifyRings(cv, rings, tolerance * TOLERANCE_GROWTH);
}

function encodeRing(ring) {
  const steps = [];
  let previous = ORIGIN;
  for (const point of ring) {
    steps.push(point.x - previous.x, point.y - previous.y);
    previous = point;
  }
  return steps;
}

function decodeRing(steps, cellsPerPixel) {
  const ring = [];
  let { x, y } = ORIGIN;
  for (let index = 0; index < steps.length; index += 2) {
    x += steps[index];
    y += steps[index + 1];
    ring.push({ x: x / cellsPerPixel, y: y / cellsPerPixel });
  }
  return ring;
}

export function encodeRings(cv, { outline, holes }, photoSize) {
  const cellsPerPixel = getCellsPerPixel(photoSize);
  const largestHoles = sortBy(holes, getPolygonArea).slice(-MAX_HOLE_COUNT);
  const rings = [outline, ...largestHoles].map((ring) =>
    ring.map((point) => scalePoint(point, cellsPerPixel)),
  );
  return simplifyRings(cv, rings, MIN_TOLERANCE_CELLS).map(encodeRing);
}

/** Returns the outline and then its holes, in pixels. */
export function decodeRings(encodedRings, photoSize) {
  return encodedRings.map((steps) => decodeRing(steps, getCellsPerPixel(photoSize)));
}
