import { sampleColors, sampleGrid } from "./sampling";
import { getWhitening, limitBrightnessDeviation, trimOutliers } from "./whitening";

const MIN_CELL_COVERAGE_LEVEL = 200;
const WINDOW_SIZES_CELLS = [33, 13, 5];
const COARSER_MODEL_WEIGHT = 0.05;

// In log colour.
const MIN_DEVIATIONS = [0.02, 0.008, 0.008];
const MAX_BRIGHTNESS_DEVIATION = 0.2;

/** The surface's log colour in each cell, without its texture and continued under the magnets. */
export function fitSurfaceColors(cv, cellColors, surfaceMask) {
  const coverage = cv.resizeMatrix(surfaceMask, cellColors, "area");
  const cellMask = cv.convertDepth(
    cv.compareValues(coverage, ">", MIN_CELL_COVERAGE_LEVEL),
    "float32",
  );
  const weights = cv.scaleValues(cv.mergeChannels([cellMask, cellMask, cellMask]), 1 / 255);
  const weightedColors = cv.multiplyMatrices(cellColors, weights);

  // Each window takes a weighted mean, and keeps the coarser result where it holds no surface.
  let model = cv.createFilledMatrix(cellColors, cv.getChannelMeans(cellColors, coverage));
  for (const windowSize of WINDOW_SIZES_CELLS) {
    const blurMatrix = (matrix) => cv.applyBoxBlur(cv.applyBoxBlur(matrix, windowSize), windowSize);
    model = cv.divideMatrices(
      cv.addWeighted(blurMatrix(weightedColors), 1, model, COARSER_MODEL_WEIGHT),
      cv.scaleValues(blurMatrix(weights), 1, COARSER_MODEL_WEIGHT),
    );
  }
  return model;
}

/**
 * Measures how the surface's pixels scatter around `surfaceColors`. `litWhitening` applies to all
 * three channels, and `chromaWhitening` ignores brightness.
 */
export function measureSurfaceTexture(cv, { logImage, levelStep }, surfaceColors, surfaceMask) {
  const residual = cv.subtractMatrices(
    sampleGrid(cv, logImage, "nearest"),
    sampleGrid(cv, surfaceColors, "linear"),
  );
  const floors = MIN_DEVIATIONS.map((floor) => Math.hypot(floor, levelStep));
  const samples = trimOutliers(sampleColors(cv, residual, surfaceMask), floors);
  const chromaSamples = samples.map((color) => color.slice(1));
  return {
    litWhitening: limitBrightnessDeviation(getWhitening(samples, floors), MAX_BRIGHTNESS_DEVIATION),
    chromaWhitening: getWhitening(chromaSamples, floors.slice(1)).map((row) => [0, ...row]),
  };
}
