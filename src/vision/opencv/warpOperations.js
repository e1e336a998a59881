import { BORDER_CODES, INTERPOLATION_CODES } from "./codes";
import { createMatrix } from "./matrixOperations";

const WARP_INVERSE_MAP = 16;

/** `interpolation` is "nearest", "linear", "cubic" or "area". */
export function resizeMatrix(context, source, { width, height }, interpolation) {
  const parameters = [context.createSize(width, height), 0, 0, INTERPOLATION_CODES[interpolation]];
  return context.computeMatrix("resize", [source], parameters, { width, height });
}

/**
 * `outputToSource` is a row-major 3 × 3 homography between pixel indexes, so (0, 0) is the centre
 * of the first pixel. Beyond the source, its border pixels repeat.
 */
export function warpPerspective(context, source, outputToSource, { width, height }, options = {}) {
  const { interpolation = "linear" } = options;
  const parameters = [
    createMatrix(context, { width: 3, height: 3, depth: "float32" }, outputToSource).handle,
    context.createSize(width, height),
    INTERPOLATION_CODES[interpolation] + WARP_INVERSE_MAP,
    BORDER_CODES.replicate,
    context.createScalar(0),
  ];
  return context.computeMatrix("warpPerspective", [source], parameters, { width, height });
}
