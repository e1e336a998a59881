import { getSquaredNorm, sampleColors } from "./matrixHelpers";
import { getQuantile, getWhitening, trimOutliers } from "./statistics";

// The noise floor of a gradient, in log colour per pixel.
const MIN_GRADIENT_DEVIATIONS = [0.002, 0.0015, 0.0015];
const SOFT_GRADIENT_WINDOW_PIXELS = 7;

export function getGradients(cv, logImage) {
  return { x: cv.getDerivative(logImage, "x"), y: cv.getDerivative(logImage, "y") };
}

/** The 2 × 2 whitening over gradient directions, which discounts the direction of a grain. */
function getGrainWhitening(xSamples, ySamples) {
  const vectors = xSamples.map((color, index) => [color[0], ySamples[index][0]]);
  const lengths = vectors.map(([x, y]) => Math.hypot(x, y));
  const maxLength = 4 * getQuantile(lengths, 0.5);
  const inliers = vectors.filter((_, index) => lengths[index] <= maxLength);
  const floor = MIN_GRADIENT_DEVIATIONS[0] + 0.1 * maxLength;
  const rows = getWhitening(inliers, [floor, floor]);
  const scale = Math.sqrt(rows[0][0] * rows[1][1]);
  return rows.map((row) => row.map((value) => value / scale));
}

/** Measures the texture of the surface: the spread of `gradients` within `surfaceMask`. */
export function measureTexture(cv, gradients, surfaceMask, levelStep) {
  const floors = MIN_GRADIENT_DEVIATIONS.map((floor, index) =>
    Math.hypot(floor, levelStep * (index ? 0.35 : 0.2)),
  );
  const xSamples = sampleColors(cv, gradients.x, surfaceMask);
  const ySamples = sampleColors(cv, gradients.y, surfaceMask);
  const inliers = trimOutliers([...xSamples, ...ySamples], floors);
  return {
    colorWhitening: getWhitening(inliers, floors).map((row, index) =>
      index ? row : [Math.max(row[0], 25), 0, 0],
    ),
    grainWhitening: getGrainWhitening(xSamples, ySamples),
  };
}

/** Each pixel's edge strength in standard deviations of `texture`, without soft shading. */
export function getEdgeEvidence(cv, gradients, { colorWhitening, grainWhitening }) {
  return cv.runInScope(() => {
    const [first, second] = grainWhitening.map(([xWeight, yWeight]) =>
      cv.runInScope(() => {
        const directional = cv.addWeighted(gradients.x, xWeight, gradients.y, yWeight);
        const gradient = cv.transformChannels(directional, colorWhitening);
        const softGradient = cv.applyBoxBlur(gradient, SOFT_GRADIENT_WINDOW_PIXELS);
        const gain = 1.5;
        const sharpGradient = cv.addWeighted(gradient, gain, softGradient, -gain);
        return { total: getSquaredNorm(cv, gradient), sharp: getSquaredNorm(cv, sharpGradient) };
      }),
    );
    const total = cv.addMatrices(first.total, second.total);
    return cv.getSquareRoot(cv.getMinimum(total, cv.addMatrices(first.sharp, second.sharp)));
  });
}
