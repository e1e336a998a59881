import { getRectangleCorners } from "@/utils/geometry/quad";
import { convertQuadToPixels } from "../photoCoordinates";
import { createCandidate } from "./createCandidate";
import { detectShapeInside } from "./detectShapeInside";

/** Where no magnet is detected, the candidate is the plain crop of `region`. */
export async function detectInRegion(job, region) {
  const { cv, photo } = job;
  const corners = convertQuadToPixels(getRectangleCorners(region), photo);
  const { shape, pose } = await detectShapeInside(job, corners);
  if (shape) {
    return createCandidate(cv, shape, pose, photo);
  }
  const regionShape = { outline: corners, holes: [], quad: null };
  const { cropQuad, cropOptions } = createCandidate(cv, regionShape, pose, photo);
  const plainOptions = { ...cropOptions, maskMode: "rectangle", rings: [], clipScale: 1 };
  return { outline: cropQuad, cropQuad, cropOptions: plainOptions };
}
