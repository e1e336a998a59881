import sortBy from "lodash/sortBy";
import {
  AREA_HEIGHT,
  AREA_WIDTH,
  clampLongEdge,
  findLargestSize,
  getEqualShareEdge,
  MIN_LONG_EDGE,
} from "./layoutArea";
import { packSkyline } from "./skyline";

// A magnet's "size" is the square root of its displayed area.

const SMALLEST_SIZE_RATIO = 0.42;
const MAX_SIZE = 0.68;
const GAP_RATIO = 0.07;

/** Returns a magnet's size at a long edge of 1. */
function getUnitSize({ aspectRatio }) {
  return Math.sqrt(Math.min(aspectRatio, 1 / aspectRatio));
}

function packTiles(tiles, largestSize) {
  // No shape is enlarged to the minimum scale at this size, so the areas stay in order.
  const smallestSize = Math.min(largestSize, MIN_LONG_EDGE);
  const gap = largestSize * GAP_RATIO;
  const sizes = tiles.map(({ item, sizeRatio, unitSize }) => {
    const longEdge = clampLongEdge(Math.max(smallestSize, largestSize * sizeRatio) / unitSize);
    const width = longEdge * Math.min(1, item.aspectRatio);
    return { longEdge, width: width + gap, height: width / item.aspectRatio + gap };
  });
  const boxes = packSkyline(sizes, AREA_WIDTH);
  return { sizes, boxes, height: Math.max(...boxes.map(({ bottom }) => bottom)) };
}

/** Sorts by displayed area and packs from large at the top to small at the bottom. */
export function arrangeMosaic(items) {
  const tiles = sortBy(items, (item) => -item.scale * getUnitSize(item)).map((item, rank) => ({
    item,
    unitSize: getUnitSize(item),
    sizeRatio: SMALLEST_SIZE_RATIO ** Math.sqrt(rank / items.length),
  }));
  const largestSize = findLargestSize(
    Math.min(MAX_SIZE, getEqualShareEdge(items.length) / SMALLEST_SIZE_RATIO),
    (size) => packTiles(tiles, size).height <= AREA_HEIGHT,
  );
  const { sizes, boxes, height } = packTiles(tiles, largestSize);
  const width = Math.max(...boxes.map(({ right }) => right));
  const isSingleColumn = boxes.every(({ left }) => left === 0);

  // Spreading the centres over the whole area shares out the space that is left.
  return boxes.map(({ left, top, right, bottom }, index) => ({
    item: tiles[index].item,
    x: AREA_WIDTH * (isSingleColumn ? 0.5 : (left + right) / 2 / width),
    y: AREA_HEIGHT * ((top + bottom) / 2 / height),
    longEdge: sizes[index].longEdge,
  }));
}
