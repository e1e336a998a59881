// OpenCV's anti-aliased fill grows the shape, so coverage comes from a larger binary fill.
const SUPERSAMPLING = 3;
const FEATHER_SIGMA_PX = 0.7;

// Coverage below this becomes transparent, which moves the edge inwards by a third of a pixel.
const MIN_COVERAGE = 0.35;

/** Returns the smooth alpha channel of `rings`, an outline and its holes. */
export function renderAlpha(cv, rings, size) {
  return cv.runInScope(() => {
    const fineSize = { width: size.width * SUPERSAMPLING, height: size.height * SUPERSAMPLING };
    const fineRings = rings.map((ring) =>
      ring.map(({ x, y }) => ({ x: x * SUPERSAMPLING - 0.5, y: y * SUPERSAMPLING - 0.5 })),
    );
    const coverage = cv.resizeMatrix(cv.fillPolygons(fineSize, fineRings), size, "area");
    const gain = 1 / (1 - MIN_COVERAGE);
    return cv.scaleValues(cv.applyGaussianBlur(coverage, FEATHER_SIGMA_PX), gain, 255 * (1 - gain));
  });
}
