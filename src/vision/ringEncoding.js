import chunk from "lodash/chunk";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { addPoints, scalePoint, subtractPoints } from "@/utils/geometry/point";
import { getPolygonArea } from "@/utils/geometry/polygon";

// `cropOptions.rings` holds the outline and then its holes. Each ring is a flat list of integer
// steps x, y from the previous vertex, on a grid of GRID_SIZE cells along the photo's long edge.

const GRID_SIZE = 16384;
const ORIGIN = { x: 0, y: 0 };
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

export function encodeRings(cv, { outline, holes }, photoSize) {
  const cellsPerPixel = getCellsPerPixel(photoSize);
  const largestHoles = sortBy(holes, getPolygonArea).slice(-MAX_HOLE_COUNT);
  const rings = [outline, ...largestHoles].map((ring) =>
    ring.map((point) => scalePoint(point, cellsPerPixel)),
  );
  return simplifyRings(cv, rings, MIN_TOLERANCE_CELLS).map((ring) =>
    ring.flatMap((point, index) => {
      const { x, y } = subtractPoints(point, ring[index - 1] ?? ORIGIN);
      return [x, y];
    }),
  );
}

/** Returns the outline and then its holes, in pixels. */
export function decodeRings(encodedRings, photoSize) {
  const pixelsPerCell = 1 / getCellsPerPixel(photoSize);
  return encodedRings.map((steps) => {
    let position = ORIGIN;
    return chunk(steps, 2).map(([x, y]) => {
      position = addPoints(position, { x, y });
      return scalePoint(position, pixelsPerCell);
    });
  });
}
