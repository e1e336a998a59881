const WINDOW_SIZE_PX = 7;

// The mean colours of a larger cutout are computed at half its resolution.
const MAX_FULL_RESOLUTION_PIXEL_COUNT = 400 * 400;

/** Normalised convolution: the mean of the `interior` colours near each pixel, and their weight. */
function spreadInteriorColors(cv, colors, interior, reduction) {
  const { width, height } = colors;
  const size = { width: Math.ceil(width / reduction), height: Math.ceil(height / reduction) };
  const resizeTo = (target, source) =>
    reduction === 1 ? source : cv.resizeMatrix(source, target, "nearest");

  const mask = resizeTo(size, interior);
  const weight = cv.applyBoxBlur(mask, WINDOW_SIZE_PX);
  const colorSum = cv.applyBoxBlur(cv.applyMask(resizeTo(size, colors), mask), WINDOW_SIZE_PX);
  const meanColors = cv.divideMatrices(colorSum, cv.mergeChannels([weight, weight, weight]), 255);
  return { meanColors: resizeTo(colors, meanColors), weight: resizeTo(colors, weight) };
}

/**
 * Lens blur and JPEG compression mix the surface's colour into the magnet's edge. This replaces
 * the colours along the edge of `alpha` with those just inside it. Parts that are too thin to have
 * an interior keep theirs, and the rest of the surface turns black.
 */
export function removeFringe(cv, colors, alpha) {
  return cv.runInScope(() => {
    const isLarge = alpha.width * alpha.height > MAX_FULL_RESOLUTION_PIXEL_COUNT;
    const opaque = cv.compareValues(alpha, "==", 255);
    const interior = cv.applyMorphology(opaque, "erode", 1, "square");
    const { meanColors, weight } = spreadInteriorColors(cv, colors, interior, isLarge ? 2 : 1);
    const thinParts = cv.applyMask(alpha, cv.compareValues(weight, "==", 0));
    return cv.selectByMask(cv.getMaximum(interior, thinParts), colors, meanColors);
  });
}
