import { convertToLogColor, createColorSpace } from "./logColor";
import { createFrameMask, sampleColors, scaleSize } from "./sampling";

// The surface is modelled in square cells of this many working pixels.
export const CELL_PIXELS = 8;
const MAX_WORKING_EDGE_PIXELS = 640;
const MIN_WORKING_EDGE_PIXELS = 32;
// The band along the frame is the initial estimate of the surface.
const FRAME_BAND_RATIO = 0.05;
const COARSE_SCALE = 1 / 4;

/** Both edges are multiples of CELL_PIXELS, since OpenCV averages fastest by whole factors. */
function getWorkingSize({ width, height }) {
  const scale = Math.min(1, MAX_WORKING_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (length) =>
    Math.max(CELL_PIXELS * Math.round((scale * length) / CELL_PIXELS), MIN_WORKING_EDGE_PIXELS);
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

function downsampleImage(cv, image, size) {
  return cv.runInScope(() =>
    cv.resizeMatrix(cv.resizeMatrix(image, scaleSize(size, 2), "nearest"), size, "area"),
  );
}

/** The RGB `image` at the working size in log colour, with the constants of that colour space. */
export function createWorkingImage(cv, image) {
  return cv.runInScope(() => {
    const size = getWorkingSize(image);
    const rgbImage = downsampleImage(cv, image, size);
    const frameMask = createFrameMask(cv, size, FRAME_BAND_RATIO);
    const { logTables, levelStep } = createColorSpace(sampleColors(cv, rgbImage, frameMask));
    return {
      logImage: convertToLogColor(cv, rgbImage, logTables),
      frameMask,
      logTables,
      levelStep,
    };
  });
}

/** A small copy of `workingImage`, in which fine texture averages out and a blurred edge is sharp. */
export function createCoarseImage(cv, workingImage) {
  const size = scaleSize(workingImage.logImage, COARSE_SCALE);
  return {
    ...workingImage,
    logImage: cv.resizeMatrix(workingImage.logImage, size, "area"),
    frameMask: cv.resizeMatrix(workingImage.frameMask, size, "area"),
  };
}
