import times from "lodash/times";
import { createSquareToQuad, transformPoints } from "@/utils/geometry/homography";
import { getDistance } from "@/utils/geometry/point";
import { mapEdges } from "@/utils/geometry/polygon";
import { isConvexQuad, orderQuadCorners } from "@/utils/geometry/quad";
import { AppError } from "../AppError";
import { convertToStagePoint } from "./photoFrame";

export const MASK_MODES = ["outline", "rectangle", "round"];
export const MAX_STRAIGHTEN_DEGREES = 45;

const MIN_SIDE_LENGTH_PX = 16;
const ELLIPSE_VERTEX_COUNT = 72;

/** The values of a candidate that the user can edit. */
export function getCropDraft({ cropQuad, cropOptions }) {
  const { maskMode, quarterTurns, straightenDegrees } = cropOptions;
  return { cropQuad, maskMode, quarterTurns, straightenDegrees };
}

/** The outline that Review draws for the Round mask. */
export function getInscribedEllipse(quad) {
  const circle = times(ELLIPSE_VERTEX_COUNT, (index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_VERTEX_COUNT;
    return { x: (1 + Math.cos(angle)) / 2, y: (1 + Math.sin(angle)) / 2 };
  });
  return transformPoints(createSquareToQuad(quad), circle);
}

function getPixelCorners(quad, { width, height }) {
  return quad.map((corner) => convertToStagePoint(corner, { x: 0, y: 0, width, height }));
}

/** Orders `corners` by their angles in pixels, and leaves their coordinates exactly as given. */
export function orderPhotoCorners(corners, photo) {
  const pixelCorners = getPixelCorners(corners, photo);
  return orderQuadCorners(pixelCorners).map((corner) => corners[pixelCorners.indexOf(corner)]);
}

/** Returns the AppError that says why `quad` cannot be cut out of `photo`, or null if it can. */
export function findQuadError(quad, photo) {
  const corners = getPixelCorners(quad, photo);
  const sideLength = Math.min(...mapEdges(corners, getDistance));
  if (sideLength < MIN_SIDE_LENGTH_PX) {
    const message = `quad needs sides of ${MIN_SIDE_LENGTH_PX} px, received one of ${sideLength}`;
    return new AppError("quadTooSmall", message);
  }
  if (!isConvexQuad(corners)) {
    return new AppError("quadCrossed", `quad must be convex, received ${JSON.stringify(quad)}`);
  }
  return null;
}

export function requireValidQuad(quad, photo) {
  const error = findQuadError(quad, photo);
  if (error) {
    throw error;
  }
}
