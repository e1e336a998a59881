const SAMPLE_GRID = { width: 40, height: 40 };

export function scaleSize({ width, height }, factor) {
  return { width: Math.ceil(width * factor), height: Math.ceil(height * factor) };
}

/** A mask of the band along the frame that is `thicknessRatio` of the short edge thick. */
export function createFrameMask(cv, { width, height }, thicknessRatio) {
  const thickness = Math.max(1, Math.round(thicknessRatio * Math.min(width, height)));
  const interior = { width: width - 2 * thickness, height: height - 2 * thickness, depth: "uint8" };
  return cv.padMatrix(cv.createFilledMatrix(interior, 0), thickness, { value: 255 });
}

/** The values at the centres of a coarse grid. A resize would skip the right and bottom edges. */
export function sampleGrid(cv, matrix, interpolation) {
  const stepX = matrix.width / SAMPLE_GRID.width;
  const stepY = matrix.height / SAMPLE_GRID.height;
  const gridToMatrix = [stepX, 0, (stepX - 1) / 2, 0, stepY, (stepY - 1) / 2, 0, 0, 1];
  return cv.warpPerspective(matrix, gridToMatrix, SAMPLE_GRID, { interpolation });
}

/** Returns the three-channel values of `matrix` on a coarse grid, where `mask` is nonzero. */
export function sampleColors(cv, matrix, mask) {
  const readGrid = (source) => cv.readMatrix(sampleGrid(cv, source, "nearest"));
  const values = readGrid(matrix);
  const colors = [];
  readGrid(mask).forEach((isSelected, index) => {
    if (isSelected) colors.push([values[3 * index], values[3 * index + 1], values[3 * index + 2]]);
  });
  return colors;
}

/**
 * Copies a one-channel `matrix` that covers `box` out of OpenCV. Returns `readValue(ray, offset)`:
 * the value `offset` pixels along the ray's normal, clamped to the box.
 */
export function createValueReader(cv, matrix, box) {
  const { x: left, y: top, width, height } = box;
  const values = cv.readMatrix(matrix);
  return ({ point, normal }, offset) => {
    const x = point.x + offset * normal.x - left;
    const y = point.y + offset * normal.y - top;
    const column = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
    const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
    return values[row * width + column];
  };
}
