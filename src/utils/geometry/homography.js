import { getCrossProduct } from "./point";

// A homography is a 3 × 3 matrix, as nine numbers in row-major order.

export function transformPoints(homography, points) {
  const [scaleX, shearX, shiftX, shearY, scaleY, shiftY, weightX, weightY, baseWeight] = homography;
  return points.map(({ x, y }) => {
    const weight = weightX * x + weightY * y + baseWeight;
    return {
      x: (scaleX * x + shearX * y + shiftX) / weight,
      y: (shearY * x + scaleY * y + shiftY) / weight,
    };
  });
}

function multiplyHomographies(left, right) {
  return left.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      left[rowStart] * right[column] +
      left[rowStart + 1] * right[column + 3] +
      left[rowStart + 2] * right[column + 6]
    );
  });
}

/** The homography that applies `steps` from first to last. */
export function chainHomographies(...steps) {
  return steps.reduce((chain, step) => multiplyHomographies(step, chain));
}

/** Returns the adjugate, which is the inverse up to a scale factor that homographies ignore. */
export function invertHomography(homography) {
  const getEntry = (row, column) => homography[3 * (row % 3) + (column % 3)];
  return homography.map((_, index) => {
    const row = index % 3;
    const column = Math.floor(index / 3);
    return (
      getEntry(row + 1, column + 1) * getEntry(row + 2, column + 2) -
      getEntry(row + 1, column + 2) * getEntry(row + 2, column + 1)
    );
  });
}

export function createTranslation(x, y) {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function createScaling(scaleX, scaleY = scaleX) {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

/** A positive `angle`, in radians, is clockwise on screen. */
export function createRotation(angle) {
  return [Math.cos(angle), -Math.sin(angle), 0, Math.sin(angle), Math.cos(angle), 0, 0, 0, 1];
}

/** Maps the unit square to a convex quad, both clockwise from top left. */
export function createSquareToQuad([topLeft, topRight, bottomRight, bottomLeft]) {
  // A corner's homogeneous weight is proportional to the triangle of the other three corners.
  const area = getCrossProduct(topRight, bottomRight, bottomLeft);
  const rightWeight = getCrossProduct(bottomRight, bottomLeft, topLeft) / area;
  const bottomWeight = getCrossProduct(topLeft, topRight, bottomRight) / area;
  return [
    [topRight.x * rightWeight - topLeft.x, bottomLeft.x * bottomWeight - topLeft.x, topLeft.x],
    [topRight.y * rightWeight - topLeft.y, bottomLeft.y * bottomWeight - topLeft.y, topLeft.y],
    [rightWeight - 1, bottomWeight - 1, 1],
  ].flat();
}
