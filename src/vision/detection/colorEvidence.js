import { getSquaredNorm, sampleColors, scaleSize } from "./matrixHelpers";
import { getWhitening, trimOutliers } from "./statistics";

const MODEL_SCALE = 1 / 8;
const MODEL_SIGMAS_CELLS = [16, 6, 2];
const COARSER_LEVEL_WEIGHT = 0.05;
const MIN_RESIDUAL_DEVIATIONS = [0.02, 0.008, 0.008];
export const MAX_SHADOW_DEPTH = 0.8;
export const SHADOW_TINT = 0.05;

/** The surface's log colour without its texture, continued under the magnets, at MODEL_SCALE. */
function fitSurfaceColor(cv, logImage, surfaceMask) {
  return cv.runInScope(() => {
    const size = scaleSize(logImage, MODEL_SCALE);
    const coverage = cv.resizeMatrix(surfaceMask, size, "area");
    const weight = cv.convertDepth(cv.compareValues(coverage, ">", 200), "float32");
    const weights = cv.scaleValues(cv.mergeChannels([weight, weight, weight]), 1 / 255);
    const weightedColors = cv.multiplyMatrices(cv.resizeMatrix(logImage, size, "area"), weights);
    const meanColor = cv.createFilledMatrix(weights, cv.getChannelMeans(logImage, surfaceMask));
    return MODEL_SIGMAS_CELLS.reduce(
      (coarser, sigma) =>
        cv.divideMatrices(
          cv.addWeighted(
            cv.applyGaussianBlur(weightedColors, sigma),
            1,
            coarser,
            COARSER_LEVEL_WEIGHT,
          ),
          cv.scaleValues(cv.applyGaussianBlur(weights, sigma), 1, COARSER_LEVEL_WEIGHT),
        ),
      meanColor,
    );
  });
}

export function getColorEvidence(cv, logImage, surfaceMask, levelStep) {
  const floors = MIN_RESIDUAL_DEVIATIONS.map((floor) => Math.hypot(floor, levelStep * 1));
  return cv.runInScope(() => {
    const surfaceColor = fitSurfaceColor(cv, logImage, surfaceMask);
    const residual = cv.subtractMatrices(
      logImage,
      cv.resizeMatrix(surfaceColor, logImage, "linear"),
    );
    const samples = trimOutliers(sampleColors(cv, residual, surfaceMask), floors);
    const whitening = getWhitening(samples, floors);
    whitening[0][0] = Math.max(whitening[0][0], 5);
    const litDistance = cv.getSquareRoot(
      getSquaredNorm(cv, cv.transformChannels(residual, whitening)),
    );

    const chromaWhitening = getWhitening(
      samples.map((color) => color.slice(1)),
      floors.slice(1),
    );
    const chroma = cv.transformChannels(residual, [
      [0, 0, 0],
      ...chromaWhitening.map((row) => [0, ...row]),
    ]);
    const darkness = cv.transformChannels(residual, [[-1, 0, 0]]);
    const zero = cv.createFilledMatrix(darkness, 0);
    const tolerance = cv.scaleValues(
      cv.getMaximum(darkness, zero),
      SHADOW_TINT * chromaWhitening[0][0],
      1,
    );
    const chromaDistance = cv.divideMatrices(
      cv.getSquareRoot(getSquaredNorm(cv, chroma)),
      tolerance,
    );
    const tooBright = cv.scaleValues(darkness, -whitening[0][0]);
    const darkGain = Math.min(whitening[0][0], 12);
    const tooDark = cv.scaleValues(darkness, darkGain, -darkGain * MAX_SHADOW_DEPTH);
    const shadedDistance = cv.addMatrices(
      chromaDistance,
      cv.getMaximum(cv.getMaximum(tooBright, tooDark), zero),
    );
    return {
      color: cv.getMinimum(litDistance, shadedDistance),
      litDistance,
      darkness,
      surfaceColor,
      whitening,
      chromaWhitening,
    };
  });
}
