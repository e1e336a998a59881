// Element-wise operations. Operands have equal shapes, and "uint8" results saturate.

const COMPARISON_CODES = { "==": 0, ">": 1, ">=": 2, "<": 3, "<=": 4, "!=": 5 };

export function addMatrices(context, first, second) {
  return context.computeMatrix("add", [first, second]);
}

export function subtractMatrices(context, first, second) {
  return context.computeMatrix("subtract", [first, second]);
}

export function multiplyMatrices(context, first, second, scale = 1) {
  return context.computeMatrix("multiply", [first, second], [scale]);
}

/** Division by zero gives 0 for "uint8", and infinity or NaN for "float32". */
export function divideMatrices(context, numerator, denominator, scale = 1) {
  return context.computeMatrix("divide", [numerator, denominator], [scale]);
}

export function addWeighted(context, first, firstWeight, second, secondWeight, offset = 0) {
  const output = context.createOutput(first);
  const terms = [first.handle, firstWeight, second.handle, secondWeight];
  context.invoke("addWeighted", ...terms, offset, output.handle);
  return output;
}

export function scaleValues(context, source, factor, offset = 0) {
  return addWeighted(context, source, factor, source, 0, offset);
}

export function getMinimum(context, first, second) {
  return context.computeMatrix("min", [first, second]);
}

export function getMaximum(context, first, second) {
  return context.computeMatrix("max", [first, second]);
}

/** The Euclidean length of each pair of "float32" values. */
export function getMagnitude(context, first, second) {
  return context.computeMatrix("magnitude", [first, second]);
}

/** Returns a mask: 255 where the comparison holds, 0 elsewhere. `operand` is a matrix or number. */
export function compareValues(context, source, operator, operand) {
  const output = context.createOutput({ ...source, depth: "uint8" });
  const operandHandle = operand.handle ?? createComparisonScalar(context, operand);
  context.invoke(
    "compare",
    source.handle,
    operandHandle,
    output.handle,
    COMPARISON_CODES[operator],
  );
  return output;
}

/** OpenCV.js compares only with a matrix, and OpenCV treats a 1 × 1 matrix as a scalar. */
function createComparisonScalar({ backend, trackHandle }, value) {
  const shape = { width: 1, height: 1, channelCount: 1, depth: "float32" };
  return trackHandle(backend.createMatrix(shape, Float32Array.of(value)));
}

export function invertMask(context, mask) {
  return context.computeMatrix("bitwise_not", [mask]);
}

/** Returns one mean per channel, over the nonzero pixels of `mask` if one is given. */
export function getChannelMeans(context, source, mask) {
  const handles = mask ? [source.handle, mask.handle] : [source.handle];
  const scalar = context.trackHandle(context.invoke("mean", ...handles));
  return context.backend.readScalar(scalar).slice(0, source.channelCount);
}
