import { getNorm, projectColors } from "./logColor";

// In log colour.
const MAX_SHADOW_DARKNESS = 0.8;
const MIN_SHADOW_DEVIATION = 0.08;
const SHADOW_TINT_PER_DARKNESS = 0.05;

function getWhitenedDistance(cv, residual, whitening) {
  return cv.runInScope(() => getNorm(cv, projectColors(cv, residual, whitening)));
}

/** The distance from the surface in any depth of shade up to MAX_SHADOW_DARKNESS. */
function getShadedDistance(cv, residual, darkness, { litWhitening, chromaWhitening }) {
  const zero = cv.createFilledMatrix(darkness, 0);
  const tintGain = SHADOW_TINT_PER_DARKNESS * chromaWhitening[0][1];
  const tolerance = cv.scaleValues(cv.getMaximum(darkness, zero), tintGain, 1);
  const chroma = cv.divideMatrices(getWhitenedDistance(cv, residual, chromaWhitening), tolerance);

  const [[brightnessGain]] = litWhitening;
  const darkGain = Math.min(brightnessGain, 1 / MIN_SHADOW_DEVIATION);
  const excessDarkness = cv.scaleValues(darkness, darkGain, -darkGain * MAX_SHADOW_DARKNESS);
  const excessBrightness = cv.scaleValues(darkness, -brightnessGain);
  return cv.addMatrices(
    chroma,
    cv.getMaximum(cv.getMaximum(excessBrightness, excessDarkness), zero),
  );
}

/**
 * Returns `color`, the distance of each pixel of `logImage` from the lit or shaded `surfaceColors`
 * in standard deviations of `texture`, and `darkness`, how far its log brightness lies below them.
 */
export function getColorEvidence(cv, logImage, surfaceColors, texture) {
  return cv.runInScope(() => {
    const surface = cv.resizeMatrix(surfaceColors, logImage, "linear");
    const residual = cv.subtractMatrices(logImage, surface);
    const darkness = cv.transformChannels(residual, [[-1, 0, 0]]);
    const litDistance = getWhitenedDistance(cv, residual, texture.litWhitening);
    const shadedDistance = getShadedDistance(cv, residual, darkness, texture);
    return { color: cv.getMinimum(litDistance, shadedDistance), darkness };
  });
}
