import {
  chainHomographies,
  createRotation,
  invertHomography,
  transformPoints,
} from "@/utils/geometry/homography";
import { getBoundingBox } from "@/utils/geometry/polygon";
import { getRectangleCorners, orderQuadCorners } from "@/utils/geometry/quad";
import { getSafePhotoToPlane } from "./camera";
import { getShapeRotation } from "./getShapeRotation";
import { compareWithRectangle, isRectangle, wrapAngle } from "./rectangularity";
import { getSnapTolerance, snapToEllipse, snapToRoundedRectangle } from "./snapOutline";

// An outline that exceeds a fitted side by less than this fraction of its size has a straight
// edge and noise. One that exceeds it by more has a wavy edge or an ornament, which must be kept.
const MAX_EDGE_NOISE_RATIO = 0.006;

function addLevelingRotation(photoToPlane, rotation) {
  return chainHomographies(photoToPlane, createRotation(-wrapAngle(rotation, Math.PI / 2)));
}

function getSideBounds(levelCorners) {
  const [topLeft, topRight, bottomRight, bottomLeft] = orderQuadCorners(levelCorners);
  return getBoundingBox([
    { x: (topLeft.x + bottomLeft.x) / 2, y: (topLeft.y + topRight.y) / 2 },
    { x: (topRight.x + bottomRight.x) / 2, y: (bottomLeft.y + bottomRight.y) / 2 },
  ]);
}

function trimEdgeNoise(bounds, sideBounds) {
  const tolerance = MAX_EDGE_NOISE_RATIO * Math.sqrt(bounds.width * bounds.height);
  const chooseBound = (bound, side) => (Math.abs(bound - side) < tolerance ? side : bound);
  const sideCorners = getRectangleCorners(sideBounds);
  return getBoundingBox(
    getRectangleCorners(bounds).map(({ x, y }, index) => ({
      x: chooseBound(x, sideCorners[index].x),
      y: chooseBound(y, sideCorners[index].y),
    })),
  );
}

function levelRectangle({ outline, quad }, photoToPlane) {
  const photoToLevel = addLevelingRotation(
    photoToPlane,
    compareWithRectangle(quad, photoToPlane).rotation,
  );
  const sideBounds = getSideBounds(transformPoints(photoToLevel, quad.corners));
  const measuredOutline = transformPoints(photoToLevel, outline);
  const levelOutline = snapToRoundedRectangle(
    measuredOutline,
    sideBounds,
    getSnapTolerance(outline),
  );
  const bounds = trimEdgeNoise(getBoundingBox(levelOutline), sideBounds);
  return { photoToLevel, levelOutline, bounds };
}

function levelOtherShape({ outline }, photoToPlane, hasPose) {
  const snappedOutline = snapToEllipse(outline, getSnapTolerance(outline));
  const rotation = getShapeRotation(transformPoints(photoToPlane, snappedOutline), hasPose);
  const photoToLevel = addLevelingRotation(photoToPlane, rotation);
  const levelOutline = transformPoints(photoToLevel, snappedOutline);
  return { photoToLevel, levelOutline, bounds: getBoundingBox(levelOutline) };
}

/**
 * Frames a magnet in the front view of its plane. Boxy shapes and ovals are levelled to the nearest
 * quarter turn, and the others keep the photo's upright. `shape.quad` and `pose` may be null.
 * Returns the final `outline` and the frame's `corners`, in pixels, and its true `aspectRatio`.
 */
export function frameMagnet(shape, pose, photoSize) {
  const photoToPlane = getSafePhotoToPlane(pose, photoSize, shape.outline);
  const { photoToLevel, levelOutline, bounds } =
    shape.quad && isRectangle(shape.quad, photoToPlane)
      ? levelRectangle(shape, photoToPlane)
      : levelOtherShape(shape, photoToPlane, pose !== null);
  const levelToPhoto = invertHomography(photoToLevel);
  return {
    outline: transformPoints(levelToPhoto, levelOutline),
    corners: transformPoints(levelToPhoto, getRectangleCorners(bounds)),
    aspectRatio: bounds.width / bounds.height,
  };
}
