/**
 * Wraps a backend for the operation files, so that every object it creates belongs to a scope.
 * The backends are src/adapters/nativeOpenCvBackend.js and its OpenCV.js stand-in.
 */
export function createContext(backend, trackHandle) {
  /** An unallocated matrix for OpenCV to write to. `shape` states what the call will produce. */
  function createOutput({ width, height, channelCount, depth }) {
    return { handle: trackHandle(backend.createEmptyMatrix()), width, height, channelCount, depth };
  }

  return {
    backend,
    trackHandle,
    createOutput,
    invoke: backend.invoke,
    createSize: (width, height) => trackHandle(backend.createSize(width, height)),
    createPoint: (x, y) => trackHandle(backend.createPoint(x, y)),
    createRect: (rectangle) => trackHandle(backend.createRect(rectangle)),
    createVector: (handles = []) => trackHandle(backend.createVector(handles)),
    readVector: (vector) => backend.readVector(vector).map(trackHandle),

    /** `value` is one number for all channels, or an array with one number per channel. */
    createScalar(value) {
      const values = Array.isArray(value) ? [...value, 0, 0, 0] : [value, value, value, value];
      return trackHandle(backend.createScalar(values.slice(0, 4)));
    },

    /** Calls `name(...sources, output, ...parameters)`. The output is shaped like `sources[0]`. */
    computeMatrix(name, sources, parameters = [], shapeChanges = {}) {
      const output = createOutput({ ...sources[0], ...shapeChanges });
      backend.invoke(name, ...sources.map(({ handle }) => handle), output.handle, ...parameters);
      return output;
    },
  };
}
