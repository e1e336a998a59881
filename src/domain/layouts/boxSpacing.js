import { clampNumber, getRotatedSize } from "@/domain/board/geometry";
import { fitSize } from "@/utils/fitSize";
import { AREA_HEIGHT, AREA_WIDTH } from "./layoutArea";

// A box is a centre `{ x, y }` with the `width` and `height` that it has at a `size` of 1.

/** An oblong magnet gets the area of a square one, until it is this many times as long. */
const MAX_ELONGATION = 1.4;
const SEPARATION_PASS_COUNT = 4;
/** Boxes that would touch at this multiple of their size can meet while they are separated. */
const NEIGHBOR_SIZE_RATIO = 1.25;

/** Returns the box around `item`. The magnet's long edge is `elongation` times the box's size. */
export function createBox(item, { x, y }, rotation = 0) {
  const { aspectRatio } = item;
  const elongation = Math.min(MAX_ELONGATION, Math.sqrt(Math.max(aspectRatio, 1 / aspectRatio)));
  const { width, height } = getRotatedSize(fitSize(aspectRatio, elongation), rotation);
  return { item, x, y, width, height, rotation, elongation };
}

/** Returns the pairs of `boxes` that overlap at `maxSize`. */
function listNeighborPairs(boxes, maxSize) {
  const maxDistance =
    maxSize * Math.max(...boxes.map(({ width, height }) => Math.max(width, height)));
  const sortedBoxes = [...boxes].sort((first, second) => first.y - second.y);
  const pairs = [];
  sortedBoxes.forEach((first, index) => {
    const minX = first.x - maxDistance;
    const maxX = first.x + maxDistance;
    const maxY = first.y + maxDistance;
    for (let secondIndex = index + 1; secondIndex < sortedBoxes.length; secondIndex += 1) {
      const second = sortedBoxes[secondIndex];
      if (second.y > maxY) {
        break;
      }
      if (second.x > minX && second.x < maxX && getSharedLimit(first, second) < maxSize) {
        pairs.push({ first, second });
      }
    }
  });
  return pairs;
}

/** Returns the size at which two boxes touch when both have it. */
function getSharedLimit(box, other) {
  return Math.max(
    (2 * Math.abs(box.x - other.x)) / (box.width + other.width),
    (2 * Math.abs(box.y - other.y)) / (box.height + other.height),
  );
}

/** Returns the size at which `box` touches `other` at `other.size`. */
export function getRemainingLimit(box, other) {
  return Math.max(
    (2 * Math.abs(box.x - other.x) - other.width * other.size) / box.width,
    (2 * Math.abs(box.y - other.y) - other.height * other.size) / box.height,
  );
}

/** Returns a size for each of `boxes`, up to `maxSize`, at which none overlap. */
export function growBoxes(boxes, maxSize) {
  const nodes = boxes.map(({ x, y, width, height }) => ({
    x,
    y,
    width,
    height,
    size: 0,
    neighbors: [],
  }));
  for (const { first, second } of listNeighborPairs(nodes, maxSize)) {
    first.neighbors.push(second);
    second.neighbors.push(first);
  }
  // Neighbours first split the space between them evenly; each then takes what is left over.
  for (const getLimit of [getSharedLimit, getRemainingLimit]) {
    for (const node of nodes) {
      node.size = Math.min(maxSize, ...node.neighbors.map((other) => getLimit(node, other)));
    }
  }
  return nodes.map(({ size }) => size);
}

/** Moves two overlapping boxes along the line through their centres until they only touch. */
function separatePair({ first, second }, size) {
  const shiftRatio = (size / getSharedLimit(first, second) - 1) / 2;
  if (shiftRatio > 0) {
    const shiftX = (second.x - first.x) * shiftRatio;
    const shiftY = (second.y - first.y) * shiftRatio;
    first.x -= shiftX;
    first.y -= shiftY;
    second.x += shiftX;
    second.y += shiftY;
  }
}

function moveIntoArea(box, size) {
  const halfWidth = (box.width * size) / 2;
  const halfHeight = (box.height * size) / 2;
  box.x = clampNumber(box.x, halfWidth, AREA_WIDTH - halfWidth);
  box.y = clampNumber(box.y, halfHeight, AREA_HEIGHT - halfHeight);
}

/** Returns `boxes` moved so that, at `size`, they are inside the area and overlap little. */
export function separateBoxes(boxes, size) {
  const movedBoxes = boxes.map((box) => ({ ...box }));
  const pairs = listNeighborPairs(movedBoxes, size * NEIGHBOR_SIZE_RATIO);
  for (let passIndex = 0; passIndex < SEPARATION_PASS_COUNT; passIndex += 1) {
    pairs.forEach((pair) => separatePair(pair, size));
    movedBoxes.forEach((box) => moveIntoArea(box, size));
  }
  return movedBoxes;
}
