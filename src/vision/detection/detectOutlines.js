import { getPolygonArea } from "@/utils/geometry/polygon";
import { getColorEvidence } from "./colorEvidence";
import { getEdgeEvidence, getGradients, measureTexture } from "./edgeEvidence";
import { findSurface } from "./findSurface";
import { convertToLogColor, getBlackOffsets } from "./logColor";
import { createFrameMask, sampleColors, scaleSize } from "./matrixHelpers";
import { getMedianColor } from "./statistics";

const WORKING_LONG_EDGE_PIXELS = 768;

export function detectOutlines(cv, photo, { region, checkpoint }) {
  return cv.runInAsyncScope(async () => {
    const image = region ? cv.cropMatrix(photo, region) : photo;
    const scale = Math.min(1, WORKING_LONG_EDGE_PIXELS / Math.max(image.width, image.height));
    const working = cv.resizeMatrix(image, scaleSize(image, scale), "area");
    const frameMask = createFrameMask(
      cv,
      working,
      Math.floor(0.06 * Math.min(working.width, working.height)),
    );
    const blackOffsets = getBlackOffsets(getMedianColor(sampleColors(cv, working, frameMask)));
    const logImage = convertToLogColor(cv, working, blackOffsets);
    const gradients = getGradients(cv, logImage);
    const edge = getEdgeEvidence(cv, gradients, measureTexture(cv, gradients, frameMask));
    await checkpoint();
    const surfaceMask = findSurface(cv, logImage, edge);
    const { color } = getColorEvidence(cv, logImage, surfaceMask);
    const mask = cv.compareValues(cv.getMaximum(edge, color), ">", 6);
    const filled = cv.fillPolygons(mask, cv.findContours(mask));
    return cv
      .findContours(cv.applyMorphology(filled, "open", 3))
      .filter((contour) => getPolygonArea(contour) > 0.002 * mask.width * mask.height)
      .map((contour) => ({
        outline: contour.map(({ x, y }) => ({
          x: (x + 0.5) / scale + (region?.x ?? 0),
          y: (y + 0.5) / scale + (region?.y ?? 0),
        })),
        holes: [],
      }));
  });
}
