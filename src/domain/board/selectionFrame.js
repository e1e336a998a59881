"worklet";

import { addPoints, rotatePoint, scalePoint } from "@/utils/geometry/point";
import {
  CANVAS_HEIGHT,
  clampNumber,
  getMagnetSize,
  getPoseCenter,
  RADIANS_PER_DEGREE,
} from "./geometry";

// Lengths here are in screen points, because the frame and its handle do not scale with the canvas.

export const HANDLE_SIZE = 30;
const HANDLE_INSET = 20;
const FRAME_PADDING = 6;
const MIN_FRAME_EDGE = 40;

export function getFrameSize(aspectRatio, pose, canvasWidth) {
  const { width, height } = getMagnetSize(aspectRatio, pose.scale * canvasWidth);
  return {
    width: Math.max(MIN_FRAME_EDGE, width + 2 * FRAME_PADDING),
    height: Math.max(MIN_FRAME_EDGE, height + 2 * FRAME_PADDING),
  };
}

/** Returns the frame's bottom right corner, moved onto the canvas when it lies outside. */
export function getHandleCenter(aspectRatio, pose, canvasWidth) {
  const { width, height } = getFrameSize(aspectRatio, pose, canvasWidth);
  const offset = rotatePoint({ x: width / 2, y: height / 2 }, pose.rotation * RADIANS_PER_DEGREE);
  const corner = addPoints(scalePoint(getPoseCenter(pose), canvasWidth), offset);
  return {
    x: clampNumber(corner.x, HANDLE_INSET, canvasWidth - HANDLE_INSET),
    y: clampNumber(corner.y, HANDLE_INSET, canvasWidth * CANVAS_HEIGHT - HANDLE_INSET),
  };
}
