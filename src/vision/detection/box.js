// A box is an axis-aligned `{ x, y, width, height }`.
import mapValues from "lodash/mapValues";
import { getBoundingBox } from "@/utils/geometry/polygon";
import { getRectangleCorners } from "@/utils/geometry/quad";

export function getFrameBox({ width, height }) {
  return { x: 0, y: 0, width, height };
}

export function scaleBox(box, factor) {
  return mapValues(box, (value) => value * factor);
}

export function roundBox(box) {
  return mapValues(box, Math.round);
}

export function padBox({ x, y, width, height }, padding) {
  return {
    x: x - padding,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}

export function getUnionBox(boxes) {
  return getBoundingBox(boxes.flatMap(getRectangleCorners));
}

export function intersectBoxes(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: Math.max(right - x, 0), height: Math.max(bottom - y, 0) };
}

/** The fraction of the area of `box` that lies inside `other`. */
export function getOverlapFraction(box, other) {
  const { width, height } = intersectBoxes(box, other);
  return (width * height) / (box.width * box.height);
}
