"worklet";

import { addPoints, rotatePoint, scalePoint, subtractPoints } from "@/utils/geometry/point";
import {
  clampScale,
  createPose,
  getPoseCenter,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from "./geometry";

const UPRIGHT_SNAP_DEGREES = 3;
/** A shorter vector, in canvas units, has no usable length or direction. */
const MIN_VECTOR_LENGTH = 0.001;

export function translatePose(pose, offset) {
  return createPose(addPoints(getPoseCenter(pose), offset), pose.scale, pose.rotation);
}

function snapRotation(degrees) {
  const rotation = normalizeDegrees(degrees);
  return Math.abs(rotation) < UPRIGHT_SNAP_DEGREES ? 0 : rotation;
}

/** Scales and rotates `pose` about `pivot`, by as much as `startVector` became `endVector`. */
export function pivotPose(pose, pivot, startVector, endVector) {
  const startLength = Math.hypot(startVector.x, startVector.y);
  if (startLength < MIN_VECTOR_LENGTH) {
    return pose;
  }
  const angle = Math.atan2(endVector.y, endVector.x) - Math.atan2(startVector.y, startVector.x);
  const rotation = snapRotation(pose.rotation + angle / RADIANS_PER_DEGREE);
  const scale = clampScale((pose.scale * Math.hypot(endVector.x, endVector.y)) / startLength);
  // The centre follows the snapped and clamped values, so the pivot stays fixed at the limits.
  const offset = rotatePoint(
    subtractPoints(getPoseCenter(pose), pivot),
    (rotation - pose.rotation) * RADIANS_PER_DEGREE,
  );
  return createPose(addPoints(pivot, scalePoint(offset, scale / pose.scale)), scale, rotation);
}
