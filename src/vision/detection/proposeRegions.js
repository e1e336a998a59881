import { getPolygonArea, orientClockwise } from "@/utils/geometry/polygon";

const PEEL_DEPTH_PIXELS = 5;
const MIN_HALF_WIDTH_PIXELS = 2;
export const MIN_AREA_RATIO = 0.0012;

export function getRidgeMask(cv, edge) {
  return cv.runInScope(() =>
    cv.compareValues(edge, ">", cv.scaleValues(cv.applyBoxBlur(edge, 5), 1.1)),
  );
}

export function proposeRegions(cv, { edge, color, ridgeMask }, thresholds) {
  return cv.runInScope(() => {
    const edgeMask = cv.compareValues(edge, ">", thresholds.edge);
    const colorMask = cv.compareValues(color, ">", thresholds.color);
    const { gap = 0 } = thresholds;
    let mask = cv.applyMorphology(
      cv.fillHoles(cv.applyMorphology(cv.getMaximum(edgeMask, colorMask), "dilate", gap)),
      "erode",
      gap,
    );
    const barrier = cv.getMaximum(cv.getMinimum(edgeMask, ridgeMask), colorMask);
    for (let depth = 0; depth < PEEL_DEPTH_PIXELS; depth += 1) {
      mask = cv.getMaximum(cv.applyMorphology(mask, "erode", 1), barrier);
    }
    mask = cv.applyMorphology(mask, "open", thresholds.radius ?? MIN_HALF_WIDTH_PIXELS);
    return cv
      .findContours(mask)
      .filter(
        (contour) =>
          contour.length > 50 &&
          getPolygonArea(contour) > MIN_AREA_RATIO * mask.width * mask.height,
      )
      .map((contour) => orientClockwise(contour.map(({ x, y }) => ({ x: x + 0.5, y: y + 0.5 }))));
  });
}
