// In log colour a shadow changes only the first of the three channels.
import mean from "lodash/mean";
import { getMedian } from "@/utils/statistics";

// Added before the logarithm, so that the noise of dark pixels is not amplified.
const BLACK_OFFSET_LEVELS = 24;
const MIN_OFFSET_RATIO = 0.4;
const LEVEL_COUNT = 256;

/** Brightness, red minus green, and yellow minus blue, from the logarithms of R, G and B. */
export const OPPONENT_ROWS = [
  [1 / 3, 1 / 3, 1 / 3],
  [1, -1, 0],
  [0.5, 0.5, -1],
];

/**
 * Returns `logTables`, the logarithm of each 8-bit level of R, G and B, and `levelStep`, the size
 * of one level of the surface's darkest channel in log colour. The black offsets follow the colour
 * of the surface, which keeps its chroma constant in shade.
 */
export function createColorSpace(surfaceSamples) {
  const levels = [0, 1, 2].map(
    (channel) => 1 + getMedian(surfaceSamples.map((rgb) => rgb[channel])),
  );
  const logTables = levels.map((surfaceLevel) => {
    const offset = BLACK_OFFSET_LEVELS * Math.max(surfaceLevel / mean(levels), MIN_OFFSET_RATIO);
    return new Float32Array(LEVEL_COUNT).map((_, level) => Math.log(level + offset));
  });
  return { logTables, levelStep: 1 / (Math.min(...levels) + BLACK_OFFSET_LEVELS) };
}

export function convertToLogColor(cv, image, logTables) {
  return cv.runInScope(() =>
    cv.transformChannels(cv.applyLookupTables(image, logTables), OPPONENT_ROWS),
  );
}

/** One single-channel matrix for each of `rows`: its dot product with each pixel of `colors`. */
export function projectColors(cv, colors, rows) {
  return rows.map((row) => cv.transformChannels(colors, [row]));
}

/** Each pixel's Euclidean norm over the single-channel `components`. */
export function getNorm(cv, components) {
  return components.reduce((norm, component) => cv.getMagnitude(norm, component));
}
