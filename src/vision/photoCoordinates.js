import clamp from "lodash/clamp";
import { getCrossProduct } from "@/utils/geometry/point";

// ImageProcessor's callers use coordinates from 0 to 1, and the pipeline uses pixels. In both,
// (0, 0) is the top left corner of the photo, so the first pixel's centre is (0.5, 0.5).

export function convertToPixels(points, { width, height }) {
  return points.map(({ x, y }) => ({ x: x * width, y: y * height }));
}

export function normalizePoints(points, { width, height }) {
  return points.map(({ x, y }) => ({ x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) }));
}

/** Throws for a quad that is crossed, concave, mirrored or without area. */
export function convertQuadToPixels(quad, photoSize) {
  const turnsClockwise = (corner, index) =>
    getCrossProduct(quad.at(index - 2), quad.at(index - 1), corner) > 0;
  if (quad.length !== 4 || !quad.every(turnsClockwise)) {
    throw new RangeError(`quad must be convex and clockwise, received ${JSON.stringify(quad)}`);
  }
  return convertToPixels(quad, photoSize);
}
