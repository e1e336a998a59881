import { getUnionBox, scaleBox } from "../box";
import { getColorEvidence } from "./colorEvidence";
import { discountLocalTexture, getEdgeEvidence } from "./edgeEvidence";
import { findSearchBoxes } from "./findSearchBoxes";
import { findSurface } from "./findSurface";
import { convertToLogColor, createColorSpace } from "./logColor";
import { createFrameMask, createValueReader, sampleColors, scaleSize } from "./sampling";
import { averageCells, CELL_PIXELS, fitSurfaceColors, measureSurfaceTexture } from "./surfaceModel";

const MAX_WORKING_EDGE_PIXELS = 640;
const MIN_WORKING_EDGE_PIXELS = 32;
// The band along the frame is the first guess at the surface.
const FRAME_BAND_RATIO = 0.05;

/** Both edges are multiples of CELL_PIXELS, since OpenCV averages fastest by whole factors. */
function getWorkingSize({ width, height }) {
  const scale = Math.min(1, MAX_WORKING_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (length) =>
    Math.max(CELL_PIXELS * Math.round((scale * length) / CELL_PIXELS), MIN_WORKING_EDGE_PIXELS);
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

function shrinkImage(cv, image, size) {
  return cv.runInScope(() =>
    cv.resizeMatrix(cv.resizeMatrix(image, scaleSize(size, 2), "nearest"), size, "area"),
  );
}

function prepareWorkingImage(cv, image) {
  return cv.runInScope(() => {
    const size = getWorkingSize(image);
    const rgbImage = shrinkImage(cv, image, size);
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

/** Gives access in working pixels to evidence matrices that cover only `bounds`. */
function createReaders(cv, { edge, color, darkness }, bounds) {
  return {
    readEdge: createValueReader(cv, edge, bounds),
    readColor: createValueReader(cv, color, bounds),
    readDarkness: createValueReader(cv, darkness, bounds),
    cropMaps(box) {
      const rectangle = { ...box, x: box.x - bounds.x, y: box.y - bounds.y };
      return { edge: cv.cropMatrix(edge, rectangle), color: cv.cropMatrix(color, rectangle) };
    },
  };
}

/**
 * Measures how unlike the surface each pixel is, in standard deviations of that surface, at a
 * working size of `width` × `height`. Resolves to null for a bare surface. Otherwise every magnet
 * lies in one of `searchBoxes`, where `cropMaps(box)` returns the matrices `edge` and `color`, and
 * `readEdge`, `readColor` and `readDarkness` read single values. Its matrices belong to the
 * caller's scope.
 */
export async function gatherEvidence(cv, image, checkpoint) {
  const workingImage = prepareWorkingImage(cv, image);
  const { logImage, logTables } = workingImage;
  await checkpoint();
  const { edge: rawEdge, colorWhitening } = await getEdgeEvidence(cv, workingImage, checkpoint);
  const edge = discountLocalTexture(cv, rawEdge);
  await checkpoint();
  const surfaceMask = await findSurface(cv, { ...workingImage, edge }, checkpoint);
  await checkpoint();
  const cellColors = averageCells(cv, logImage);
  const surfaceColors = fitSurfaceColors(cv, cellColors, surfaceMask);
  const texture = measureSurfaceTexture(cv, workingImage, surfaceColors, surfaceMask);
  const cellEvidence = getColorEvidence(cv, cellColors, surfaceColors, texture);
  const searchBoxes = findSearchBoxes(cv, edge, cellEvidence.color);
  if (searchBoxes.length === 0) return null;

  await checkpoint();
  const bounds = getUnionBox(searchBoxes);
  const { color, darkness } = getColorEvidence(
    cv,
    cv.cropMatrix(logImage, bounds),
    cv.cropMatrix(surfaceColors, scaleBox(bounds, 1 / CELL_PIXELS)),
    texture,
  );
  return {
    width: logImage.width,
    height: logImage.height,
    searchBoxes,
    ...createReaders(cv, { edge: cv.cropMatrix(edge, bounds), color, darkness }, bounds),
    logTables,
    colorWhitening,
  };
}
