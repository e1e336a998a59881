// The mean colours come from a grid of samples, which is coarser for a large cutout.
const SMALL_CUTOUT_PIXEL_COUNT = 400 * 400;
const SMALL_SAMPLE_SPACING_PX = 2;
const LARGE_SAMPLE_SPACING_PX = 3;
const WINDOW_SIZE_IN_SAMPLES = 5;

function getGridSize({ width, height }) {
  const isSmall = width * height <= SMALL_CUTOUT_PIXEL_COUNT;
  const spacing = isSmall ? SMALL_SAMPLE_SPACING_PX : LARGE_SAMPLE_SPACING_PX;
  return { width: Math.ceil(width / spacing), height: Math.ceil(height / spacing) };
}

/**
 * Normalised convolution. Returns `meanColors`, the mean of the `interior` colours near each pixel,
 * and the mask `uncovered` of the pixels that have none nearby.
 */
function extrapolateInteriorColors(cv, colors, interior) {
  const gridSize = getGridSize(colors);
  const mask = cv.resizeMatrix(interior, gridSize, "nearest");
  const samples = cv.mergeChannels([cv.resizeMatrix(colors, gridSize, "nearest"), mask]);
  const blurred = cv.applyBoxBlur(cv.applyMask(samples, mask), WINDOW_SIZE_IN_SAMPLES);
  const [red, green, blue, weight] = cv.splitChannels(cv.unpremultiplyAlpha(blurred));
  return {
    meanColors: cv.resizeMatrix(cv.mergeChannels([red, green, blue]), colors, "nearest"),
    uncovered: cv.resizeMatrix(cv.compareValues(weight, "==", 0), colors, "nearest"),
  };
}

/**
 * Lens blur and JPEG compression mix the surface's colour into the magnet's edge. This replaces
 * the colours along the edge of `alpha` with those just inside it. Parts that are too thin to have
 * an interior keep theirs, and the rest of the surface turns black.
 */
export function removeFringe(cv, colors, alpha) {
  return cv.runInScope(() => {
    const opaque = cv.compareValues(alpha, "==", 255);
    const interior = cv.applyMorphology(opaque, "erode", 1, "square");
    const { meanColors, uncovered } = extrapolateInteriorColors(cv, colors, interior);
    const thinParts = cv.applyMask(alpha, uncovered);
    return cv.selectByMask(cv.getMaximum(interior, thinParts), colors, meanColors);
  });
}
