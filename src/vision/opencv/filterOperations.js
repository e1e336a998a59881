import { BORDER_CODES, DEPTH_CODES } from "./codes";

const MORPHOLOGY_CODES = { erode: 0, dilate: 1, open: 2, close: 3 };
const KERNEL_SHAPE_CODES = { square: 0, disc: 2 };

/** The mean over a square window. Its cost does not depend on `windowSize`. */
export function applyBoxBlur(context, source, windowSize) {
  const parameters = [context.createSize(windowSize, windowSize), context.createPoint(-1, -1)];
  return context.computeMatrix("blur", [source], [...parameters, BORDER_CODES.replicate]);
}

/** The 3 × 3 Sobel derivative along `axis` ("x" or "y"), as "float32" change per pixel. */
export function getDerivative(context, source, axis) {
  const orders = axis === "x" ? [1, 0] : [0, 1];
  const parameters = [DEPTH_CODES.float32, ...orders, 3, 1 / 8, 0, BORDER_CODES.replicate];
  return context.computeMatrix("Sobel", [source], parameters, { depth: "float32" });
}

/** `operation` is "erode", "dilate", "open" or "close". `kernelShape` is "disc" or "square". */
export function applyMorphology(context, source, operation, radius, kernelShape = "disc") {
  const size = context.createSize(2 * radius + 1, 2 * radius + 1);
  const kernel = context.trackHandle(
    context.invoke("getStructuringElement", KERNEL_SHAPE_CODES[kernelShape], size),
  );
  return context.computeMatrix("morphologyEx", [source], [MORPHOLOGY_CODES[operation], kernel]);
}
