import { getColorEvidence, MODEL_CELL_PIXELS } from "./colorEvidence";
import { discountLocalTexture, getEdgeEvidence } from "./edgeEvidence";
import { findSurface } from "./findSurface";
import { convertToLogColor, createColorSpace } from "./logColor";
import { createFrameMask, createValueReader, sampleColors, scaleSize } from "./sampling";

const MAX_WORKING_EDGE_PIXELS = 640;
const MIN_WORKING_EDGE_PIXELS = 32;
// The band along the frame is the first guess at the surface.
const FRAME_BAND_RATIO = 0.05;

/** Both edges are multiples of MODEL_CELL_PIXELS, since OpenCV averages fastest by whole factors. */
function getWorkingSize({ width, height }) {
  const scale = Math.min(1, MAX_WORKING_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (length) =>
    Math.max(
      MODEL_CELL_PIXELS * Math.round((scale * length) / MODEL_CELL_PIXELS),
      MIN_WORKING_EDGE_PIXELS,
    );
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

function shrinkImage(cv, image, size) {
  return cv.runInScope(() =>
    cv.resizeMatrix(cv.resizeMatrix(image, scaleSize(size, 2), "nearest"), size, "area"),
  );
}

/**
 * Measures how unlike the surface each pixel is, at a working size of `width` × `height`. `edge`
 * and `color` are matrices in standard deviations of the surface. `readEdge`, `readColor` and
 * `readDarkness` read single values along a ray.
 */
export function gatherEvidence(cv, image, checkpoint) {
  return cv.runInAsyncScope(async () => {
    const size = getWorkingSize(image);
    const workingImage = shrinkImage(cv, image, size);
    const frameMask = createFrameMask(cv, size, FRAME_BAND_RATIO);
    const { logTables, levelStep } = createColorSpace(sampleColors(cv, workingImage, frameMask));
    const logImage = convertToLogColor(cv, workingImage, logTables);
    await checkpoint();
    const input = { logImage, frameMask, levelStep };
    const { edge: rawEdge, colorWhitening } = await getEdgeEvidence(cv, input, checkpoint);
    const edge = discountLocalTexture(cv, rawEdge);
    await checkpoint();
    const surfaceMask = await findSurface(cv, { ...input, edge }, checkpoint);
    await checkpoint();
    const { color, darkness } = getColorEvidence(cv, logImage, surfaceMask, levelStep);
    await checkpoint();
    return {
      ...size,
      edge,
      color,
      readEdge: createValueReader(cv, edge),
      readColor: createValueReader(cv, color),
      readDarkness: createValueReader(cv, darkness),
      logTables,
      colorWhitening,
    };
  });
}
