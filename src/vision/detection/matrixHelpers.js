const SAMPLE_GRID = { width: 40, height: 40 };

/** Returns the three-channel values of `matrix` on a coarse grid, where `mask` is nonzero. */
export function sampleColors(cv, matrix, mask) {
  const readGrid = (source) => cv.readMatrix(cv.resizeMatrix(source, SAMPLE_GRID, "nearest"));
  const values = readGrid(matrix);
  const colors = [];
  readGrid(mask).forEach((isSelected, index) => {
    if (isSelected) colors.push([values[3 * index], values[3 * index + 1], values[3 * index + 2]]);
  });
  return colors;
}

/** Each pixel's sum of squares over its three channels. */
export function getSquaredNorm(cv, matrix) {
  return cv.runInScope(() =>
    cv.transformChannels(cv.multiplyMatrices(matrix, matrix), [[1, 1, 1]]),
  );
}

export function scaleSize({ width, height }, factor) {
  const scaleLength = (length) => Math.max(1, Math.round(length * factor));
  return { width: scaleLength(width), height: scaleLength(height) };
}

/** A mask of the pixels within `thickness` of the frame. */
export function createFrameMask(cv, { width, height }, thickness) {
  const interior = { width: width - 2 * thickness, height: height - 2 * thickness, depth: "uint8" };
  return cv.padMatrix(cv.createFilledMatrix(interior, 0), thickness, { value: 255 });
}

/** Copies a one-channel matrix out of OpenCV and returns `getValue(x, y)`, clamped to the frame. */
export function createValueReader(cv, matrix) {
  const { width, height } = matrix;
  const values = cv.readMatrix(matrix);
  return (x, y) => {
    const column = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
    const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
    return values[row * width + column];
  };
}
