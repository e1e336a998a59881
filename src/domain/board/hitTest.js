"worklet";

import { HIT_MASK_SIZE } from "@/constants/derivatives";
import { getDistance, rotatePoint, subtractPoints } from "@/utils/geometry/point";
import { getMagnetSize, getPoseCenter, RADIANS_PER_DEGREE } from "./geometry";
import { compareStackOrder } from "./stacking";

// A target is `{ magnetId, aspectRatio, hitMask, z, pose }`. Points are in canvas units.

const BITS_PER_DIGIT = 4;

/** Returns `point` as 0–1 within the target's box, whose edges count as at least `minEdge` long. */
function toBoxPoint(point, { aspectRatio, pose }, minEdge) {
  const { width, height } = getMagnetSize(aspectRatio, pose.scale);
  const offset = subtractPoints(point, getPoseCenter(pose));
  const { x, y } = rotatePoint(offset, -pose.rotation * RADIANS_PER_DEGREE);
  return { x: x / Math.max(width, minEdge) + 0.5, y: y / Math.max(height, minEdge) + 0.5 };
}

export function isPointInBox(point, target, minEdge) {
  const { x, y } = toBoxPoint(point, target, minEdge);
  return x >= 0 && x < 1 && y >= 0 && y < 1;
}

function isPointOpaque(point, target) {
  if (!isPointInBox(point, target, 0)) {
    return false;
  }
  // Without a hit mask, the magnet shows as a solid placeholder.
  if (!target.hitMask) {
    return true;
  }
  const { x, y } = toBoxPoint(point, target, 0);
  const bitIndex = Math.floor(y * HIT_MASK_SIZE) * HIT_MASK_SIZE + Math.floor(x * HIT_MASK_SIZE);
  const digit = parseInt(target.hitMask[Math.floor(bitIndex / BITS_PER_DIGIT)], 16);
  return (digit & (0b1000 >> (bitIndex % BITS_PER_DIGIT))) !== 0;
}

function isSmall({ aspectRatio, pose }, minEdge) {
  const { width, height } = getMagnetSize(aspectRatio, pose.scale);
  return Math.min(width, height) < minEdge;
}

/**
 * Returns the frontmost target that is opaque at `point`. Failing that, it returns the nearest one
 * that is smaller than `minTouchEdge` and would reach `point` at that size, or else undefined.
 */
export function findTargetAt(point, targets, minTouchEdge) {
  const opaqueTargets = targets.filter((target) => isPointOpaque(point, target));
  if (opaqueTargets.length > 0) {
    return opaqueTargets.sort(compareStackOrder).pop();
  }
  const getCenterDistance = ({ pose }) => getDistance(point, getPoseCenter(pose));
  return targets
    .filter((target) => isSmall(target, minTouchEdge) && isPointInBox(point, target, minTouchEdge))
    .sort((first, second) => getCenterDistance(first) - getCenterDistance(second))[0];
}
