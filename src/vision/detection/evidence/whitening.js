import { getMedian } from "@/utils/statistics";

const TRIM_ITERATION_COUNT = 3;
// In a Gaussian of three dimensions, 99.7% of the squared distances are below 6 times their median.
const MAX_SQUARED_DISTANCE_RATIO = 6;

/** The squared length of a three-channel `color` after the lower triangular `whitening`. */
function getSquaredDistance(whitening, color) {
  const first = whitening[0][0] * color[0];
  const second = whitening[1][0] * color[0] + whitening[1][1] * color[1];
  const third =
    whitening[2][0] * color[0] + whitening[2][1] * color[1] + whitening[2][2] * color[2];
  return first * first + second * second + third * third;
}

function getCovariance(vectors, minDeviations) {
  const getEntry = (row, column) => {
    let total = 0;
    for (let index = 0; index < vectors.length; index += 1) {
      const vector = vectors[index];
      total += vector[row] * vector[column];
    }
    return total / Math.max(vectors.length, 1) + (row === column ? minDeviations[row] ** 2 : 0);
  };
  return minDeviations.map((_, row) => minDeviations.map((__, column) => getEntry(row, column)));
}

/**
 * Returns the rows of the lower triangular matrix that gives zero-mean `vectors` unit covariance.
 * `minDeviations` is the noise floor of each dimension.
 */
export function getWhitening(vectors, minDeviations) {
  const covariance = getCovariance(vectors, minDeviations);
  const getDotProduct = (first, second) =>
    first.reduce((total, value, index) => total + value * second[index], 0);
  const getInnerProduct = (first, second) =>
    getDotProduct(
      first,
      covariance.map((row) => getDotProduct(row, second)),
    );

  // Gram-Schmidt orthonormalisation of the axes under the covariance.
  const rows = [];
  covariance.forEach((_, axis) => {
    let row = covariance.map((__, index) => Number(index === axis));
    for (const previous of rows) {
      const projection = getInnerProduct(row, previous);
      row = row.map((value, index) => value - projection * previous[index]);
    }
    const length = Math.sqrt(getInnerProduct(row, row));
    rows.push(row.map((value) => value / length));
  });
  return rows;
}

/** Limits the brightness deviation that a log colour whitening assumes to `maxDeviation`. */
export function limitBrightnessDeviation([[brightnessGain], ...chromaRows], maxDeviation) {
  return [[Math.max(brightnessGain, 1 / maxDeviation), 0, 0], ...chromaRows];
}

/** Removes the zero-mean `colors` that lie far outside the distribution of the majority. */
export function trimOutliers(colors, minDeviations) {
  let inliers = colors;
  for (let iteration = 0; iteration < TRIM_ITERATION_COUNT; iteration += 1) {
    const whitening = getWhitening(inliers, minDeviations);
    const distances = colors.map((color) => getSquaredDistance(whitening, color));
    const maxDistance = MAX_SQUARED_DISTANCE_RATIO * getMedian(distances);
    inliers = colors.filter((_, index) => distances[index] <= maxDistance);
  }
  return inliers;
}
