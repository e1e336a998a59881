import maxBy from "lodash/maxBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { getEdgeEvidence, getGradients, measureTexture } from "./edgeEvidence";
import { createFrameMask, scaleSize } from "./matrixHelpers";

const MAX_SURFACE_EDGE_DEVIATIONS = 7;
const GAP_RADIUS_PIXELS = 2;
const MAX_COMPONENT_COUNT = 12;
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

function findSmoothMask(cv, coarseImage, edge, levelStep) {
  const gradients = getGradients(cv, coarseImage);
  const frameMask = createFrameMask(
    cv,
    coarseImage,
    Math.ceil(0.05 * Math.min(coarseImage.width, coarseImage.height)),
  );
  const coarseEdge = getEdgeEvidence(
    cv,
    gradients,
    measureTexture(cv, gradients, frameMask, levelStep),
  );
  const edges = cv.getMaximum(
    cv.compareValues(coarseEdge, ">", 4),
    cv.compareValues(cv.resizeMatrix(edge, coarseImage, "area"), ">", MAX_SURFACE_EDGE_DEVIATIONS),
  );
  return cv.invertMask(cv.applyMorphology(edges, "dilate", GAP_RADIUS_PIXELS));
}

/** Returns a mask of pixels that are surely the surface. */
export function findSurface(cv, logImage, edge, levelStep) {
  return cv.runInScope(() => {
    const coarseImage = cv.resizeMatrix(logImage, scaleSize(logImage, 1 / 4), "area");
    const smooth = findSmoothMask(cv, coarseImage, edge, levelStep);
    const frameMask = createFrameMask(cv, smooth, 1);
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
        return { mask, area, frameShare, color: cv.getChannelMeans(coarseImage, mask) };
      });
    const groups = regions.map((seed) =>
      regions.filter(
        (region) =>
          region === seed || (region.frameShare > 0 && isSimilarColor(region.color, seed.color)),
      ),
    );
    const touching = groups.filter((group) => group.every(({ frameShare }) => frameShare > 0));
    const best = maxBy(
      touching,
      (group) => Math.sqrt(sumBy(group, "area")) * sumBy(group, "frameShare"),
    );
    const mask = best
      ? best.map((region) => region.mask).reduce((union, other) => cv.getMaximum(union, other))
      : frameMask;
    return cv.resizeMatrix(mask, logImage, "nearest");
  });
}
