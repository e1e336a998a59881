import { fitEllipse } from "@/utils/geometry/ellipse";
import {
  chainHomographies,
  createRotation,
  invertHomography,
  transformPoints,
} from "@/utils/geometry/homography";
import { getBoundingBox } from "@/utils/geometry/polygon";
import { getRectangleCorners, orderQuadCorners } from "@/utils/geometry/quad";
import { getSafePhotoToPlane } from "./camera";
import { compareWithRectangle, isRectangle, wrapAngle } from "./rectangularity";

const MAX_OVAL_ERROR = 0.012;
const MIN_OVAL_AXIS_RATIO = 1.15;

// An outline that exceeds its fitted sides by less than this fraction of its size has straight
// edges and noise. One that exceeds them by more has wavy edges or ornaments, which must be kept.
const MAX_EDGE_NOISE_RATIO = 0.012;

function getOvalRotation(frontOutline) {
  const { angle, axisRatio, error } = fitEllipse(frontOutline);
  return error < MAX_OVAL_ERROR && axisRatio > MIN_OVAL_AXIS_RATIO ? angle : 0;
}

/** Moves each side of `bounds` onto the level rectangle `corners` where only noise exceeds it. */
function snapToSides(bounds, corners) {
  const [topLeft, topRight, bottomRight, bottomLeft] = orderQuadCorners(corners);
  const tolerance = MAX_EDGE_NOISE_RATIO * Math.sqrt(bounds.width * bounds.height);
  const snapBound = (bound, side) => (Math.abs(bound - side) < tolerance ? side : bound);
  const x = snapBound(bounds.x, (topLeft.x + bottomLeft.x) / 2);
  const y = snapBound(bounds.y, (topLeft.y + topRight.y) / 2);
  const right = snapBound(bounds.x + bounds.width, (topRight.x + bottomRight.x) / 2);
  const bottom = snapBound(bounds.y + bounds.height, (bottomLeft.y + bottomRight.y) / 2);
  return { x, y, width: right - x, height: bottom - y };
}

/**
 * Frames a magnet in the front view of its plane. Rectangles and ovals are levelled to the nearest
 * quarter turn, and other shapes keep the photo's upright. `quad` and `pose` may be null.
 * Returns the frame's `corners` in pixels, clockwise from top left, and its true `aspectRatio`.
 */
export function getCropCorners({ outline, quad }, pose, photoSize) {
  const photoToPlane = getSafePhotoToPlane(pose, photoSize, outline);
  const isRectangular = quad !== null && isRectangle(quad, photoToPlane);

  let rotation = 0;
  if (isRectangular) {
    rotation = compareWithRectangle(quad, photoToPlane).rotation;
  } else if (pose !== null) {
    // Without a pose an oval may be a tilted disc, whose axes say nothing about its upright.
    rotation = getOvalRotation(transformPoints(photoToPlane, outline));
  }
  const levelling = createRotation(-wrapAngle(rotation, Math.PI / 2));
  const photoToLevel = chainHomographies(photoToPlane, levelling);

  const outlineBounds = getBoundingBox(transformPoints(photoToLevel, outline));
  const bounds = isRectangular
    ? snapToSides(outlineBounds, transformPoints(photoToLevel, quad.corners))
    : outlineBounds;
  return {
    corners: transformPoints(invertHomography(photoToLevel), getRectangleCorners(bounds)),
    aspectRatio: bounds.width / bounds.height,
  };
}
