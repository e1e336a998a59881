import chunk from "lodash/chunk";

/** Returns points from their coordinates: x, y, x, y and so on. */
export function createPoints(...coordinates) {
  return chunk(coordinates, 2).map(([x, y]) => ({ x, y }));
}
