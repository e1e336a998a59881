import maxBy from "lodash/maxBy";
import sortBy from "lodash/sortBy";
import { createFrameMask } from "./matrixHelpers";

const MAX_SURFACE_EDGE_DEVIATIONS = 5;
const GAP_RADIUS_PIXELS = 3;
const MAX_COMPONENT_COUNT = 8;
const MIN_COMPONENT_AREA_RATIO = 0.004;
const MAX_CHROMA_DIFFERENCE = 0.12;
const MAX_BRIGHTNESS_DIFFERENCE = 0.8;

function isSimilarColor(first, second) {
  const chromaDifference = Math.hypot(first[1] - second[1], first[2] - second[2]);
  return (
    chromaDifference < MAX_CHROMA_DIFFERENCE &&
    Math.abs(first[0] - second[0]) < MAX_BRIGHTNESS_DIFFERENCE
  );
}

/** Returns a mask of pixels that are surely the surface. */
export function findSurface(cv, logImage, edgeEvidence) {
  return cv.runInScope(() => {
    const edges = cv.compareValues(edgeEvidence, ">", MAX_SURFACE_EDGE_DEVIATIONS);
    const smooth = cv.invertMask(cv.applyMorphology(edges, "dilate", GAP_RADIUS_PIXELS, "square"));
    const frameMask = createFrameMask(cv, smooth, 2);
    const frameArea = cv.countNonZero(frameMask);
    const { labels, components } = cv.labelComponents(smooth);
    const minArea = MIN_COMPONENT_AREA_RATIO * smooth.width * smooth.height;
    const regions = sortBy(
      components.filter(({ area }) => area > minArea),
      "area",
    )
      .slice(-MAX_COMPONENT_COUNT)
      .map(({ label, area }) => {
        const mask = cv.compareValues(labels, "==", label);
        const frameShare = cv.countNonZero(cv.getMinimum(mask, frameMask)) / frameArea;
        return { mask, area, frameShare, color: cv.getChannelMeans(logImage, mask) };
      });
    if (regions.length === 0) return frameMask;
    const main = maxBy(regions, ({ area, frameShare }) => area * (frameShare + 0.1));
    return regions
      .filter((region) => region.frameShare > 0 && isSimilarColor(region.color, main.color))
      .reduce((union, { mask }) => cv.getMaximum(union, mask), main.mask);
  });
}
