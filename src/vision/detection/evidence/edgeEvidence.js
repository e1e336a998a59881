import map from "lodash/map";
import { getMedian } from "@/utils/statistics";
import { getNorm, projectColors } from "./logColor";
import { sampleColors, scaleSize } from "./sampling";
import { getWhitening, limitBrightnessDeviation, trimOutliers } from "./whitening";

// The noise floor of each channel's gradient: a part in log colour and a part in 8-bit levels.
const MIN_DEVIATIONS = [0.002, 0.002, 0.002];
const MIN_DEVIATIONS_LEVELS = [0.2, 0.35, 0.35];
// However strong the surface's texture, a large step in brightness remains an edge.
const MAX_BRIGHTNESS_DEVIATION = 0.04;
const MAX_GRAIN_TO_MEDIAN_RATIO = 4;
const ISOTROPIC_GRAIN_TO_MEDIAN_RATIO = 0.4;
const SHADING_WINDOW_PIXELS = 7;
// Restores the fraction of a sharp edge that subtracting the shading removes.
const SHARP_EDGE_GAIN = 1.5;

const LOCAL_TEXTURE_SCALE = 1 / 4;
const LOCAL_TEXTURE_RADIUS_CELLS = 3;
const TYPICAL_TEXTURE_DEVIATIONS = 1.8;
const MAX_TEXTURE_DIVISOR = 2.5;

/** The 2 × 2 whitening over gradient directions, which discounts the direction of a grain. */
function getGrainWhitening(xSamples, ySamples) {
  const vectors = xSamples.map(([brightness], index) => [brightness, ySamples[index][0]]);
  const lengths = vectors.map(([x, y]) => Math.hypot(x, y));
  const median = getMedian(lengths);
  const inliers = vectors.filter(
    (_, index) => lengths[index] <= MAX_GRAIN_TO_MEDIAN_RATIO * median,
  );
  const floor = MIN_DEVIATIONS[0] + ISOTROPIC_GRAIN_TO_MEDIAN_RATIO * median;
  const rows = getWhitening(inliers, [floor, floor]);
  const scale = Math.sqrt(rows[0][0] * rows[1][1]);
  return rows.map((row) => row.map((value) => value / scale));
}

function getColorWhitening(samples, levelStep) {
  const floors = MIN_DEVIATIONS.map((floor, channel) =>
    Math.hypot(floor, levelStep * MIN_DEVIATIONS_LEVELS[channel]),
  );
  const whitening = getWhitening(trimOutliers(samples, floors), floors);
  return limitBrightnessDeviation(whitening, MAX_BRIGHTNESS_DEVIATION);
}

/** The length of a `gradient` after `colorWhitening`, with and without its slowly varying part. */
function getGradientLengths(cv, gradient, colorWhitening) {
  const components = projectColors(cv, gradient, colorWhitening);
  const sharpComponents = components.map((component) =>
    cv.subtractMatrices(component, cv.applyBoxBlur(component, SHADING_WINDOW_PIXELS)),
  );
  return { total: getNorm(cv, components), sharp: getNorm(cv, sharpComponents) };
}

/** The gradients of `logImage` in `bounds`, and the whitenings of its texture in `frameMask`. */
function measureGradients(cv, { logImage, frameMask, levelStep }, bounds) {
  return cv.runInScope(() => {
    const [xGradient, yGradient] = ["x", "y"].map((axis) => cv.getDerivative(logImage, axis));
    const xSamples = sampleColors(cv, xGradient, frameMask);
    const ySamples = sampleColors(cv, yGradient, frameMask);
    return {
      xGradient: cv.cropMatrix(xGradient, bounds),
      yGradient: cv.cropMatrix(yGradient, bounds),
      colorWhitening: getColorWhitening([...xSamples, ...ySamples], levelStep),
      grainWhitening: getGrainWhitening(xSamples, ySamples),
    };
  });
}

/**
 * Resolves to `edge`, the gradient of each pixel in `bounds` in standard deviations of the texture
 * along the frame, without the soft gradients of shadows and glare, and that texture's
 * `colorWhitening`.
 */
export function getEdgeEvidence(cv, workingImage, bounds, checkpoint) {
  return cv.runInAsyncScope(async () => {
    const { xGradient, yGradient, colorWhitening, grainWhitening } = measureGradients(
      cv,
      workingImage,
      bounds,
    );
    const lengths = [];
    for (const [xWeight, yWeight] of grainWhitening) {
      await checkpoint();
      const measureDirection = () => {
        const gradient = cv.addWeighted(xGradient, xWeight, yGradient, yWeight);
        return getGradientLengths(cv, gradient, colorWhitening);
      };
      lengths.push(cv.runInScope(measureDirection));
    }
    await checkpoint();
    const total = getNorm(cv, map(lengths, "total"));
    const sharp = cv.scaleValues(getNorm(cv, map(lengths, "sharp")), SHARP_EDGE_GAIN);
    // The sharp length alone has side lobes next to an edge, where the total is zero.
    return { edge: cv.getMinimum(total, sharp), colorWhitening };
  });
}

/** Attenuates `edge` where its local minimum exceeds TYPICAL_TEXTURE_DEVIATIONS. */
export function discountLocalTexture(cv, edge) {
  return cv.runInScope(() => {
    const cells = cv.resizeMatrix(edge, scaleSize(edge, LOCAL_TEXTURE_SCALE), "area");
    const localMinimum = cv.applyMorphology(cells, "erode", LOCAL_TEXTURE_RADIUS_CELLS, "square");
    const ratio = cv.scaleValues(localMinimum, 1 / TYPICAL_TEXTURE_DEVIATIONS);
    const divisor = cv.getMinimum(
      cv.getMaximum(ratio, cv.createFilledMatrix(ratio, 1)),
      cv.createFilledMatrix(ratio, MAX_TEXTURE_DIVISOR),
    );
    return cv.divideMatrices(edge, cv.resizeMatrix(divisor, edge, "linear"));
  });
}
