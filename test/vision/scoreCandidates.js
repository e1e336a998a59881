import maxBy from "lodash/maxBy";
import { getMeanPoint } from "@/utils/geometry/point";
import { isPointInPolygon } from "@/utils/geometry/polygon";
import { convertToPixels } from "@/vision/photoCoordinates";
import { getDistortion } from "./getDistortion";

const MIN_DETECTED_IOU = 0.5;
const MIN_CORRECT_IOU = 0.93;
const MAX_CORRECT_DISTORTION = 0.05;

export function getOutlineIou(cv, size, first, second) {
  return cv.runInScope(() => {
    const masks = [first, second].map((outline) => cv.fillPolygons(size, [outline]));
    const [intersection] = cv.getChannelMeans(cv.getMinimum(...masks));
    const [union] = cv.getChannelMeans(cv.getMaximum(...masks));
    return intersection / union;
  });
}

/** Compares `candidates` with a generated scene. Returns one score for each of its magnets. */
export function scoreCandidates(cv, scene, candidates) {
  const crops = candidates.map(({ outline, cropQuad, cropOptions }) => ({
    outline: convertToPixels(outline, scene),
    corners: convertToPixels(cropQuad, scene),
    aspectRatio: cropOptions.rectifiedAspectRatio,
  }));

  return scene.magnets.map((magnet) => {
    const matches = crops
      .filter(({ corners }) => isPointInPolygon(getMeanPoint(magnet.corners), corners))
      .map((crop) => ({ crop, outlineIou: getOutlineIou(cv, scene, magnet.outline, crop.outline) }))
      .filter(({ outlineIou }) => outlineIou >= MIN_DETECTED_IOU);
    if (matches.length === 0) {
      return { isDetected: false, needsNoFix: false };
    }
    const { crop, outlineIou } = maxBy(matches, "outlineIou");
    const distortion = getDistortion(magnet, crop);
    const needsNoFix = outlineIou >= MIN_CORRECT_IOU && distortion <= MAX_CORRECT_DISTORTION;
    return { isDetected: true, needsNoFix, outlineIou, distortion };
  });
}
