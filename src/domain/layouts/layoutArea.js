import { CANVAS_MARGIN, MAX_SCALE, MIN_SCALE, UNIT_LONG_EDGE } from "@/constants/canvas";
import { CANVAS_HEIGHT } from "@/domain/board/geometry";

// A layout returns slots `{ item, x, y, longEdge, rotation? }` in canvas units, with the origin at
// the top left corner of the area inside the margin.

/** Keeps a box that touches the margin inside it despite floating-point error. */
const ROUNDING_TOLERANCE = 1e-6;
const AREA_RATIO = 1 - 2 * CANVAS_MARGIN - ROUNDING_TOLERANCE;
const BISECTION_STEP_COUNT = 9;

export const AREA_WIDTH = AREA_RATIO;
export const AREA_HEIGHT = AREA_RATIO * CANVAS_HEIGHT;
export const MIN_LONG_EDGE = MIN_SCALE * UNIT_LONG_EDGE;
const MAX_LONG_EDGE = MAX_SCALE * UNIT_LONG_EDGE;

export function clampLongEdge(longEdge) {
  return Math.min(MAX_LONG_EDGE, Math.max(MIN_LONG_EDGE, longEdge));
}

/** Returns the valid long edge nearest to that at which a magnet fills `maxWidth` × `maxHeight`. */
export function fitLongEdge(aspectRatio, maxWidth, maxHeight) {
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  return clampLongEdge(aspectRatio >= 1 ? width : width / aspectRatio);
}

/** Returns the edge of a square that takes an equal share of the area. */
export function getEqualShareEdge(itemCount) {
  return Math.sqrt((AREA_WIDTH * AREA_HEIGHT) / itemCount);
}

/** Bisects for the largest size up to `maxSize` that passes `isFitting`; 0 when none passes. */
export function findLargestSize(maxSize, isFitting) {
  let lowerBound = 0;
  let upperBound = maxSize;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const size = (lowerBound + upperBound) / 2;
    if (isFitting(size)) {
      lowerBound = size;
    } else {
      upperBound = size;
    }
  }
  return lowerBound;
}
