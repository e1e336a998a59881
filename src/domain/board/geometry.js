"worklet";

import {
  CANVAS_ASPECT_RATIO,
  CANVAS_MARGIN,
  MAX_SCALE,
  MIN_SCALE,
  UNIT_LONG_EDGE,
} from "@/constants/canvas";
import { fitSize } from "@/utils/fitSize";

// A pose is `{ x, y, scale, rotation }` as stored: `x` and `y` are fractions of their own axis and
// `rotation` is in degrees. All other points and lengths are in canvas units, where the canvas is
// 1 wide and CANVAS_HEIGHT high.

export const CANVAS_HEIGHT = 1 / CANVAS_ASPECT_RATIO;
export const RADIANS_PER_DEGREE = Math.PI / 180;

// lodash's `clamp` is not a worklet, so the UI thread cannot call it.
export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function clampScale(scale) {
  return clampNumber(scale, MIN_SCALE, MAX_SCALE);
}

/** Returns the angle from −180 to 180 that is equivalent to `degrees`. */
export function normalizeDegrees(degrees) {
  return Math.abs(degrees) <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

export function getPoseCenter({ x, y }) {
  return { x, y: y * CANVAS_HEIGHT };
}

export function createPose(center, scale, rotation) {
  return { x: center.x, y: center.y / CANVAS_HEIGHT, scale, rotation };
}

/** Returns the nearest valid pose whose centre is inside the margin, where it can be touched. */
export function constrainPose({ x, y, scale, rotation }) {
  return {
    x: clampNumber(x, CANVAS_MARGIN, 1 - CANVAS_MARGIN),
    y: clampNumber(y, CANVAS_MARGIN, 1 - CANVAS_MARGIN),
    scale: clampScale(scale),
    rotation: normalizeDegrees(rotation),
  };
}

export function getMagnetSize(aspectRatio, scale) {
  return fitSize(aspectRatio, scale * UNIT_LONG_EDGE);
}

/** Returns the size of the axis-aligned box around a rectangle turned by `rotation` degrees. */
export function getRotatedSize({ width, height }, rotation) {
  const cosine = Math.abs(Math.cos(rotation * RADIANS_PER_DEGREE));
  const sine = Math.abs(Math.sin(rotation * RADIANS_PER_DEGREE));
  return { width: width * cosine + height * sine, height: width * sine + height * cosine };
}

/** Returns the centre and the size of the axis-aligned box around a magnet. */
export function getMagnetBounds(aspectRatio, pose) {
  const size = getRotatedSize(getMagnetSize(aspectRatio, pose.scale), pose.rotation);
  return { ...getPoseCenter(pose), ...size };
}
