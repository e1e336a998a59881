import mean from "lodash/mean";

// Added before the logarithm, so that sensor noise in dark pixels is not amplified.
const BLACK_OFFSET_LEVELS = 24;

/** Brightness, red minus green, and yellow minus blue, from the logarithms of R, G and B. */
export const OPPONENT_ROWS = [
  [1 / 3, 1 / 3, 1 / 3],
  [1, -1, 0],
  [0.5, 0.5, -1],
];

/** Offsets in proportion to `surfaceRgb`, which keep the chroma of a shaded surface constant. */
export function getBlackOffsets(surfaceRgb) {
  const levels = surfaceRgb.map((level) => level + 1);
  return levels.map((level) => BLACK_OFFSET_LEVELS * Math.max(level / mean(levels), 0.4));
}

/** Converts 8-bit RGB to log colour, in which a shadow changes only the first channel. */
export function convertToLogColor(cv, image, blackOffsets) {
  return cv.runInScope(() => {
    const offsetRows = blackOffsets.map((offset, row) => [
      ...blackOffsets.map((_, column) => Number(row === column)),
      offset,
    ]);
    const levels = cv.transformChannels(cv.convertDepth(image, "float32"), offsetRows);
    return cv.transformChannels(cv.getLogarithm(levels), OPPONENT_ROWS);
  });
}
