import { getFrameBox, getUnionBox, scaleBox } from "../box";
import { getColorEvidence } from "./colorEvidence";
import { discountLocalTexture, getEdgeEvidence } from "./edgeEvidence";
import { findSearchBoxes } from "./findSearchBoxes";
import { findSurface } from "./findSurface";
import { createValueReader, scaleSize } from "./sampling";
import { fitSurfaceColors, measureSurfaceTexture } from "./surfaceModel";
import { CELL_PIXELS, createCoarseImage, createWorkingImage } from "./workingImage";

/** Models the surface and finds the `searchBoxes`, on a coarse copy of `workingImage`. */
function runCoarsePass(cv, workingImage, checkpoint) {
  return cv.runInAsyncScope(async () => {
    const coarseImage = createCoarseImage(cv, workingImage);
    const frame = getFrameBox(coarseImage.logImage);
    const { edge } = await getEdgeEvidence(cv, coarseImage, frame, checkpoint);
    const surfaceMask = findSurface(cv, coarseImage, edge);
    await checkpoint();
    const gridSize = scaleSize(workingImage.logImage, 1 / CELL_PIXELS);
    const cellColors = cv.resizeMatrix(coarseImage.logImage, gridSize, "area");
    const surfaceColors = fitSurfaceColors(cv, cellColors, surfaceMask);
    const texture = measureSurfaceTexture(cv, workingImage, surfaceColors, surfaceMask);
    const { color } = getColorEvidence(cv, cellColors, surfaceColors, texture);
    const searchBoxes = findSearchBoxes(cv, {
      coarseEdge: discountLocalTexture(cv, edge),
      frameMask: coarseImage.frameMask,
      cellColor: color,
    });
    return { surfaceColors, texture, searchBoxes };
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
  const workingImage = createWorkingImage(cv, image);
  const { logImage, logTables } = workingImage;
  await checkpoint();
  const { surfaceColors, texture, searchBoxes } = await runCoarsePass(cv, workingImage, checkpoint);
  if (searchBoxes.length === 0) return null;

  await checkpoint();
  const bounds = getUnionBox(searchBoxes);
  const { edge: rawEdge, colorWhitening } = await getEdgeEvidence(
    cv,
    workingImage,
    bounds,
    checkpoint,
  );
  const edge = discountLocalTexture(cv, rawEdge);
  await checkpoint();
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
    ...createReaders(cv, { edge, color, darkness }, bounds),
    logTables,
    colorWhitening,
  };
}
