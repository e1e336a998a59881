// OpenCV's anti-aliased fill grows the shape, so coverage comes from a larger binary fill.
const SUPERSAMPLING = 2;
const FEATHER_WIDTH_PX = 3;

// Coverage below this becomes transparent, which moves the edge inwards by half a pixel.
const MIN_COVERAGE = 0.4;
const ALPHA_LEVELS = Uint8Array.from({ length: 256 }, (_, level) =>
  Math.max(0, Math.round((level - 255 * MIN_COVERAGE) / (1 - MIN_COVERAGE))),
);

/** Returns the smooth alpha channel of `rings`, an outline and its holes. */
export function renderAlpha(cv, rings, size) {
  return cv.runInScope(() => {
    const fineSize = { width: size.width * SUPERSAMPLING, height: size.height * SUPERSAMPLING };
    const fineRings = rings.map((ring) =>
      ring.map(({ x, y }) => ({ x: x * SUPERSAMPLING - 0.5, y: y * SUPERSAMPLING - 0.5 })),
    );
    const coverage = cv.resizeMatrix(cv.fillPolygons(fineSize, fineRings), size, "area");

    // The padding feathers the edges that run along the border of the image like any other.
    const padded = cv.applyBoxBlur(cv.padMatrix(coverage, 1), FEATHER_WIDTH_PX);
    return cv.mapLevels(cv.cropMatrix(padded, { x: 1, y: 1, ...size }), ALPHA_LEVELS);
  });
}
