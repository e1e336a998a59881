import { ARRAY_TYPES, BORDER_CODES, DEPTH_CODES, LINE_8_CONNECTED } from "./codes";

const FILLED_THICKNESS = -1;

/** `values` are in row-major order with interleaved channels. `channelCount` is 1, 3 or 4. */
export function createMatrix(context, { width, height, channelCount = 1, depth }, values) {
  const shape = { width, height, channelCount, depth };
  if (values.length !== width * height * channelCount) {
    throw new RangeError(
      `values.length must be ${width} × ${height} × ${channelCount}, received ${values.length}`,
    );
  }
  const handle = context.backend.createMatrix(shape, new ARRAY_TYPES[depth](values));
  return { handle: context.trackHandle(handle), ...shape };
}

export function createFilledMatrix(context, { width, height, channelCount = 1, depth }, value) {
  const shape = { width, height, channelCount, depth };
  const handle = context.trackHandle(context.backend.allocateMatrix(shape));
  const corners = [context.createPoint(0, 0), context.createPoint(width, height)];
  const color = context.createScalar(value);
  context.invoke("rectangle", handle, ...corners, color, FILLED_THICKNESS, LINE_8_CONNECTED);
  return { handle, ...shape };
}

/** Copies the values into a typed array. */
export function readMatrix(context, source) {
  return context.backend.readMatrix(source.handle, source.depth);
}

/** Rounds and saturates when `depth` is an integer type. */
export function convertDepth(context, source, depth) {
  return context.computeMatrix("convertTo", [source], [DEPTH_CODES[depth]], { depth });
}

/** `rectangle` has integer coordinates and lies inside `source`. */
export function cropMatrix(context, source, rectangle) {
  const { width, height } = rectangle;
  const rect = context.createRect(rectangle);
  return context.computeMatrix("crop", [source], [rect], { width, height });
}

/** Adds `padding` pixels of `value` on each side. */
export function padMatrix(context, source, padding, { value = 0 } = {}) {
  return context.computeMatrix(
    "copyMakeBorder",
    [source],
    [padding, padding, padding, padding, BORDER_CODES.constant, context.createScalar(value)],
    { width: source.width + 2 * padding, height: source.height + 2 * padding },
  );
}

/** Keeps `source` where `mask` is nonzero, and is zero elsewhere. */
export function applyMask(context, source, mask) {
  return context.computeMatrix("copyTo", [source], [mask.handle]);
}

/** Takes `foreground` where `mask` is nonzero and `background` elsewhere. */
export function selectByMask(context, mask, foreground, background) {
  const { width, height } = background;
  const output = cropMatrix(context, background, { x: 0, y: 0, width, height });
  context.invoke("copyTo", foreground.handle, output.handle, mask.handle);
  return output;
}

export function splitChannels(context, source) {
  const vector = context.createVector();
  context.invoke("split", source.handle, vector);
  return context.readVector(vector).map((handle) => ({ ...source, handle, channelCount: 1 }));
}

/** Concatenates the channels of `sources`, each of which may have several. */
export function mergeChannels(context, sources) {
  const channelCount = sources.reduce((total, source) => total + source.channelCount, 0);
  const output = context.createOutput({ ...sources[0], channelCount });
  context.invoke("merge", context.createVector(sources.map(({ handle }) => handle)), output.handle);
  return output;
}

/**
 * Output channel `index` is the dot product of `rows[index]` and the pixel. A row with one more
 * value than `source` has channels adds that value as an offset.
 */
export function transformChannels(context, source, rows) {
  const shape = { width: rows[0].length, height: rows.length, depth: "float32" };
  const { handle } = createMatrix(context, shape, rows.flat());
  return context.computeMatrix("transform", [source], [handle], { channelCount: rows.length });
}
