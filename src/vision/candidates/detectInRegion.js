import { getMeanPoint } from "@/utils/geometry/point";
import { isPointInPolygon } from "@/utils/geometry/polygon";
import { getRectangleCorners } from "@/utils/geometry/quad";
import { estimatePlanePose } from "../perspective/estimatePlanePose";
import { fitQuad } from "../perspective/fitQuad";
import { convertQuadToPixels } from "../photoCoordinates";
import { createCandidate } from "./createCandidate";
import { detectShapeInside } from "./detectShapeInside";

/** Where no magnet can be told from the surface, the candidate is the whole of `region`. */
export async function detectInRegion(job, region) {
  const { cv, photo, plane, checkpoint } = job;
  const corners = convertQuadToPixels(getRectangleCorners(region), photo);
  const detection = await detectShapeInside(job, corners);
  if (detection === null) {
    const shape = { outline: corners, holes: [], quad: null };
    const { cropQuad, cropOptions } = createCandidate(cv, shape, plane.pose, photo);
    const plainOptions = { ...cropOptions, maskMode: "rectangle", rings: [], clipScale: 1 };
    return { outline: cropQuad, cropQuad, cropOptions: plainOptions };
  }

  const quad = fitQuad(detection.outline, photo);
  const neighborQuads = plane.quads.filter(
    (other) => !isPointInPolygon(getMeanPoint(other.corners), detection.outline),
  );
  const pose = quad
    ? await estimatePlanePose([...neighborQuads, quad], photo, checkpoint)
    : plane.pose;
  return createCandidate(cv, { ...detection, quad }, pose, photo);
}
