import { createCircle, fitEllipse } from "@/utils/geometry/ellipse";
import {
  chainHomographies,
  createRotation,
  createScaling,
  createSquareToQuad,
  createTranslation,
  invertHomography,
  transformPoints,
} from "@/utils/geometry/homography";
import { getDistance } from "@/utils/geometry/point";
import { mapEdges } from "@/utils/geometry/polygon";
import { getRectangleCorners } from "@/utils/geometry/quad";
import { getClippedRings } from "./getClippedRings";

const MAX_DISC_ERROR = 0.03;

/** The smallest size with `aspectRatio` at which no side of the quad loses resolution. */
function getRectifiedSize(corners, aspectRatio) {
  const [top, right, bottom, left] = mapEdges(corners, getDistance);
  const height = Math.max(left, right, top / aspectRatio, bottom / aspectRatio);
  return { width: height * aspectRatio, height };
}

function getPhotoToCenteredRectangle(corners, { width, height }) {
  return chainHomographies(
    invertHomography(createSquareToQuad(corners)),
    createTranslation(-0.5, -0.5),
    createScaling(width, height),
  );
}

function getOutlineView({ corners, size, rings, angle }) {
  const photoToView = chainHomographies(
    getPhotoToCenteredRectangle(corners, size),
    createRotation(angle),
  );
  return {
    photoToView,
    rings: rings.map((ring) => transformPoints(photoToView, ring)),
    isOpaque: false,
  };
}

/** The frame stays level while the picture turns, and shrinks so that it stays inside the quad. */
function getRectangleView({ corners, size, angle }) {
  const elongation = Math.max(size.width / size.height, size.height / size.width);
  const scale = 1 / (Math.cos(angle) + elongation * Math.abs(Math.sin(angle)));
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    photoToView: chainHomographies(
      getPhotoToCenteredRectangle(corners, size),
      createRotation(angle),
    ),
    rings: [getRectangleCorners({ x: -width / 2, y: -height / 2, width, height })],
    isOpaque: true,
  };
}

/** Makes a circle of the outline if it is an ellipse, or else of the ellipse inside the quad. */
function getRoundView({ corners, size, rings: [outline], angle }) {
  const photoToRectangle = getPhotoToCenteredRectangle(corners, size);
  const ellipse = outline && fitEllipse(transformPoints(photoToRectangle, outline));
  const toUnitCircle =
    ellipse && ellipse.error < MAX_DISC_ERROR
      ? ellipse.toUnitCircle
      : createScaling(2 / size.width, 2 / size.height);
  const radius = Math.max(size.width, size.height) / 2;
  return {
    photoToView: chainHomographies(
      photoToRectangle,
      toUnitCircle,
      createScaling(radius),
      createRotation(angle),
    ),
    rings: [createCircle(radius)],
    isOpaque: false,
  };
}

/**
 * The straightened front view of the crop `corners`, at the photo's resolution. Returns the
 * homography `photoToView`, the mask as `rings` in the view, and whether the mask `isOpaque`
 * throughout its bounding box.
 */
export function getFrontView(corners, cropOptions, photoSize) {
  const { maskMode, rectifiedAspectRatio, straightenDegrees } = cropOptions;
  const crop = {
    corners,
    size: getRectifiedSize(corners, rectifiedAspectRatio),
    rings: getClippedRings(corners, cropOptions, photoSize),
    angle: (straightenDegrees * Math.PI) / 180,
  };
  if (maskMode === "round") {
    return getRoundView(crop);
  }
  return maskMode === "outline" && crop.rings.length > 0
    ? getOutlineView(crop)
    : getRectangleView(crop);
}
