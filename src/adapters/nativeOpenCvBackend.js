import at from "lodash/at";
import { AppError } from "@/domain/AppError";
import { getTypeCode } from "@/vision/opencv/codes";

// cvtColor codes from a decoded image (grey, BGR or BGRA) to RGB or RGBA, by channel counts.
const DECODING_CONVERSIONS = { 1: { 3: 8, 4: 9 }, 3: { 3: 4, 4: 2 }, 4: { 3: 3, 4: 5 } };
const RGBA_TO_BGRA = 5;

// The binding inverts this value: 0.8 selects zlib level 1, and 0 takes seconds.
const PNG_COMPRESSION = 0.8;

/** The OpenCV backend on `binding`, the `OpenCV` object of react-native-fast-opencv 0.4. */
export function createNativeOpenCvBackend(binding, assetStore) {
  // Each property access on the host object creates a new function.
  const { invoke, createObject, toJSValue, copyObjectFromVector, addObjectToVector } = binding;
  const { bufferToMat, matToBuffer, base64ToMat, saveMatToFile, releaseBuffers } = binding;

  const createEmptyMatrix = () => createObject("mat", 0, 0, 0);
  const releaseHandles = (handles) => releaseBuffers(handles.map(({ id }) => id));

  function convertColors(source, conversionCode) {
    const output = createEmptyMatrix();
    invoke("cvtColor", source, output, conversionCode);
    return output;
  }

  // The binding describes a lone matrix only by copying all its pixels to JavaScript, so the size
  // comes from a vector that holds it, and the channel count from its first pixel.
  function decodeImage(base64, channelCount) {
    const vector = createObject("mat_vector");
    const firstPixel = createEmptyMatrix();
    const firstPixelRect = createObject("rect", 0, 0, 1, 1);
    const temporaries = [vector, firstPixel, firstPixelRect];
    const trackTemporary = (handle) => {
      temporaries.push(handle);
      return handle;
    };
    try {
      addObjectToVector(vector, trackTemporary(base64ToMat(base64)));
      const [{ cols, rows }] = toJSValue(vector).array;
      if (cols === 0) {
        throw new RangeError("The decoded matrix is empty");
      }
      const decoded = trackTemporary(copyObjectFromVector(vector, 0));
      invoke("crop", decoded, firstPixel, firstPixelRect);
      const { channels } = matToBuffer(firstPixel, "uint8");
      const handle = convertColors(decoded, DECODING_CONVERSIONS[channels][channelCount]);
      return { handle, width: cols, height: rows };
    } finally {
      releaseHandles(temporaries);
    }
  }

  return {
    invoke,
    releaseHandles,

    createEmptyMatrix,
    allocateMatrix: (shape) => createObject("mat", shape.height, shape.width, getTypeCode(shape)),
    createMatrix: ({ width, height, channelCount, depth }, values) =>
      bufferToMat(depth, height, width, channelCount, values),
    createContour(coordinates) {
      const typeCode = getTypeCode({ depth: "int32", channelCount: 2 });
      return createObject("mat", coordinates.length / 2, 1, typeCode, coordinates);
    },
    createSize: (width, height) => createObject("size", width, height),
    createPoint: (x, y) => createObject("point", x, y),
    createRect: ({ x, y, width, height }) => createObject("rect", x, y, width, height),
    createScalar: (values) => createObject("scalar", ...values),
    createVector(matrices) {
      // addObjectToVector empties the matrix that it is given.
      const copies = matrices.map((matrix) => invoke("clone", matrix));
      const vector = createObject("mat_vector");
      copies.forEach((copy) => addObjectToVector(vector, copy));
      releaseHandles(copies);
      return vector;
    },

    readMatrix: (matrix, depth) => matToBuffer(matrix, depth).buffer,
    readVector: (vector) =>
      toJSValue(vector).array.map((_, index) => copyObjectFromVector(vector, index)),
    readScalar: (scalar) => at(toJSValue(scalar), ["a", "b", "c", "d"]),
    readRect: (rect) => toJSValue(rect),

    async readImage(name, channelCount) {
      const base64 = await assetStore.readBase64(name);
      try {
        return decodeImage(base64, channelCount);
      } catch (cause) {
        throw new AppError("unreadableImage", `Cannot decode the asset ${name}`, { cause });
      }
    },

    async writePng(name, image) {
      const converted = convertColors(image.handle, RGBA_TO_BGRA);
      try {
        await assetStore.writeWith(name, async (temporaryUri) => {
          saveMatToFile(converted, decodeURIComponent(temporaryUri), "png", PNG_COMPRESSION);
        });
      } finally {
        releaseHandles([converted]);
      }
    },
  };
}
