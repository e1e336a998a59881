import maxBy from "lodash/maxBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { getFraction } from "@/utils/statistics";
import { sampleColors } from "./sampling";

const MAX_EDGE_DEVIATIONS = 4;
const EDGE_MARGIN_PIXELS = 2;
const MAX_PATCH_COUNT = 20;
const MIN_PATCH_AREA_RATIO = 0.002;
const MIN_FRAME_FRACTION = 0.3;
const FRAME_FRACTION_EXPONENT = 3;
// In log colour.
const MAX_CHROMA_DIFFERENCE = 0.12;
const MAX_BRIGHTNESS_DIFFERENCE = 0.8;

function isSimilarColor(first, second) {
  return (
    Math.abs(first[0] - second[0]) < MAX_BRIGHTNESS_DIFFERENCE &&
    Math.hypot(first[1] - second[1], first[2] - second[2]) < MAX_CHROMA_DIFFERENCE
  );
}

function touchesFrame({ x, y, width, height }, image) {
  return x === 0 || y === 0 || x + width === image.width || y + height === image.height;
}

/** The largest components of `smoothMask`, each with the fraction of the frame in its colour. */
function findPatches(cv, image, smoothMask, frameColors) {
  const { labels, components } = cv.labelComponents(smoothMask);
  return sortBy(components, "area")
    .filter(({ area }) => area > MIN_PATCH_AREA_RATIO * image.width * image.height)
    .slice(-MAX_PATCH_COUNT)
    .map((component) => {
      const mask = cv.compareValues(labels, "==", component.label);
      const color = cv.getChannelMeans(image, mask);
      const frameFraction = getFraction(frameColors, (frameColor) =>
        isSimilarColor(frameColor, color),
      );
      return {
        mask,
        color,
        frameFraction,
        area: component.area,
        isOnFrame: touchesFrame(component, image),
      };
    });
}

/**
 * Seams and magnets that span the frame divide the surface, so patches of similar colour count
 * together. The surface is the large group that has the colour of most of the frame.
 */
function selectSurfacePatches(patches) {
  // An enclosed patch may be a pale magnet, so it counts only when the frame offers no surface.
  const framePatches = patches.filter(({ isOnFrame }) => isOnFrame);
  const isSurfaceOnFrame = framePatches.some(
    ({ frameFraction }) => frameFraction > MIN_FRAME_FRACTION,
  );
  const eligible = isSurfaceOnFrame ? framePatches : patches;
  const growGroup = (group) =>
    eligible.filter(({ color }) => group.some((patch) => isSimilarColor(color, patch.color)));
  const mainPatch = maxBy(
    eligible,
    (patch) => patch.frameFraction ** FRAME_FRACTION_EXPONENT * sumBy(growGroup([patch]), "area"),
  );
  // Growing twice follows a gradual change in the light.
  return growGroup(growGroup([mainPatch]));
}

/** Returns a mask of pixels that are surely the surface, or `frameMask` when there are none. */
export function findSurface(cv, { logImage, frameMask }, edge) {
  return cv.runInScope(() => {
    const edgeMask = cv.compareValues(edge, ">", MAX_EDGE_DEVIATIONS);
    const smoothMask = cv.invertMask(cv.applyMorphology(edgeMask, "dilate", EDGE_MARGIN_PIXELS));
    const patches = findPatches(cv, logImage, smoothMask, sampleColors(cv, logImage, frameMask));
    if (patches.length === 0) return frameMask;

    return selectSurfacePatches(patches)
      .map(({ mask }) => mask)
      .reduce((union, mask) => cv.getMaximum(union, mask));
  });
}
