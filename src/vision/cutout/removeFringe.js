// Lens blur and JPEG chroma subsampling mix the surface's colour this far into the magnet.
const FRINGE_WIDTH_PX = 2;
const WINDOW_SIZE_PX = 2 * (FRINGE_WIDTH_PX + 2) + 1;

// Out of 255. With fewer interior pixels in the window, an 8-bit mean is too coarse.
const MIN_INTERIOR_WEIGHT = 16;

/**
 * Replaces the colours along the edge of `alpha` with the mean of the nearby interior colours.
 * Parts that are too thin to have an interior keep theirs, and the rest of the surface turns black.
 */
export function removeFringe(cv, colors, alpha, checkpoint) {
  return cv.runInAsyncScope(async () => {
    const { width, height } = alpha;
    // The padding makes the border of the image an edge too.
    const padded = cv.padMatrix(cv.compareValues(alpha, ">", 127), 1);
    const eroded = cv.applyMorphology(padded, "erode", FRINGE_WIDTH_PX);
    const interior = cv.cropMatrix(eroded, { x: 1, y: 1, width, height });
    const weight = cv.applyBoxBlur(interior, WINDOW_SIZE_PX);
    await checkpoint();

    const colorSum = cv.applyBoxBlur(cv.applyMask(colors, interior), WINDOW_SIZE_PX);
    await checkpoint();
    const meanColors = cv.divideMatrices(colorSum, cv.mergeChannels([weight, weight, weight]), 255);
    await checkpoint();

    const thinParts = cv.getMinimum(alpha, cv.compareValues(weight, "<", MIN_INTERIOR_WEIGHT));
    return cv.selectByMask(cv.getMaximum(interior, thinParts), colors, meanColors);
  });
}
