import { getSquaredNorm } from "./logColor";
import { sampleColors, scaleSize } from "./sampling";
import { getWhitening, trimOutliers } from "./whitening";

export const MODEL_CELL_PIXELS = 8;
const MIN_CELL_COVERAGE_LEVEL = 200;
const MODEL_WINDOWS_CELLS = [33, 13, 5];
const COARSER_MODEL_WEIGHT = 0.05;

// In log colour.
const MIN_DEVIATIONS = [0.02, 0.008, 0.008];
const MAX_BRIGHTNESS_DEVIATION = 0.2;
const MAX_SHADOW_DARKNESS = 0.8;
const MIN_SHADOW_DEVIATION = 0.08;
const SHADOW_TINT_PER_DARKNESS = 0.05;

/** The surface's log colour without its texture, continued under the magnets. */
function fitSurfaceColor(cv, logImage, surfaceMask) {
  const size = scaleSize(logImage, 1 / MODEL_CELL_PIXELS);
  const colors = cv.resizeMatrix(logImage, size, "area");
  const coverage = cv.resizeMatrix(surfaceMask, size, "area");
  const cellMask = cv.convertDepth(
    cv.compareValues(coverage, ">", MIN_CELL_COVERAGE_LEVEL),
    "float32",
  );
  const weights = cv.scaleValues(cv.mergeChannels([cellMask, cellMask, cellMask]), 1 / 255);
  const weightedColors = cv.multiplyMatrices(colors, weights);

  // Each window takes a weighted mean, and keeps the coarser result where it holds no surface.
  let model = cv.createFilledMatrix(colors, cv.getChannelMeans(colors, coverage));
  for (const windowSize of MODEL_WINDOWS_CELLS) {
    const blurMatrix = (matrix) => cv.applyBoxBlur(cv.applyBoxBlur(matrix, windowSize), windowSize);
    model = cv.divideMatrices(
      cv.addWeighted(blurMatrix(weightedColors), 1, model, COARSER_MODEL_WEIGHT),
      cv.scaleValues(blurMatrix(weights), 1, COARSER_MODEL_WEIGHT),
    );
  }
  return cv.resizeMatrix(model, logImage, "linear");
}

function getWhitenedDistance(cv, residual, whitening) {
  return cv.runInScope(() =>
    cv.getSquareRoot(getSquaredNorm(cv, cv.transformChannels(residual, whitening))),
  );
}

/** The distance from the surface in any depth of shade up to MAX_SHADOW_DARKNESS. */
function getShadedDistance(cv, { residual, darkness, brightnessGain, chromaWhitening }) {
  const zero = cv.createFilledMatrix(darkness, 0);
  const chromaRows = [[0, 0], ...chromaWhitening].map((row) => [0, ...row]);
  const tintGain = SHADOW_TINT_PER_DARKNESS * chromaWhitening[0][0];
  const tolerance = cv.scaleValues(cv.getMaximum(darkness, zero), tintGain, 1);
  const chroma = cv.divideMatrices(getWhitenedDistance(cv, residual, chromaRows), tolerance);

  const darkGain = Math.min(brightnessGain, 1 / MIN_SHADOW_DEVIATION);
  const tooDark = cv.scaleValues(darkness, darkGain, -darkGain * MAX_SHADOW_DARKNESS);
  const tooBright = cv.scaleValues(darkness, -brightnessGain);
  return cv.addMatrices(chroma, cv.getMaximum(cv.getMaximum(tooBright, tooDark), zero));
}

/**
 * Returns `color`, each pixel's distance from the lit or shaded surface in standard deviations,
 * and `darkness`, how far its log brightness lies below the surface's.
 */
export function getColorEvidence(cv, logImage, surfaceMask, levelStep) {
  return cv.runInScope(() => {
    const residual = cv.runInScope(() =>
      cv.subtractMatrices(logImage, fitSurfaceColor(cv, logImage, surfaceMask)),
    );
    const floors = MIN_DEVIATIONS.map((floor) => Math.hypot(floor, levelStep));
    const samples = trimOutliers(sampleColors(cv, residual, surfaceMask), floors);
    const [[measuredGain], ...chromaRows] = getWhitening(samples, floors);
    const brightnessGain = Math.max(measuredGain, 1 / MAX_BRIGHTNESS_DEVIATION);
    const chromaWhitening = getWhitening(
      samples.map((color) => color.slice(1)),
      floors.slice(1),
    );

    const darkness = cv.transformChannels(residual, [[-1, 0, 0]]);
    const litDistance = getWhitenedDistance(cv, residual, [[brightnessGain, 0, 0], ...chromaRows]);
    const shadedDistance = getShadedDistance(cv, {
      residual,
      darkness,
      brightnessGain,
      chromaWhitening,
    });
    return { color: cv.getMinimum(litDistance, shadedDistance), darkness };
  });
}
