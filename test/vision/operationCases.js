// One case for each OpenCV operation, which Jest runs on OpenCV.js and `npm run test:native` on
// the phone binding. Each depends on every argument that its operation passes, because the binding
// ignores unknown functions and surplus arguments without an error.
import mapValues from "lodash/mapValues";
import round from "lodash/round";
import { getRectangleCorners } from "@/utils/geometry/quad";

/** Returns `{ operationName: [actual, expected] }`, where `actual` may be a matrix. */
function runOperations(cv) {
  const createRows = (depth, ...rows) =>
    cv.createMatrix({ width: rows[0].length, height: rows.length, depth }, rows.flat());
  const createFloats = (...rows) => createRows("float32", ...rows);
  const createBytes = (...rows) => createRows("uint8", ...rows);
  const createPixel = (...values) =>
    cv.createMatrix({ width: 1, height: 1, channelCount: values.length, depth: "uint8" }, values);

  const first = createFloats([1, 4, 9]);
  const second = createFloats([2, 2, 3]);
  const mask = createBytes([0, 255, 255]);
  const impulse = createFloats([0, 0, 0, 9, 0, 0, 0]);
  const diamond = createBytes([0, 255, 0], [255, 0, 255], [0, 255, 0]);
  const pixel = createPixel(1, 2, 3);
  const translucentPixel = createPixel(10, 20, 30, 51);
  const lookupTables = [0.5, 2, 10].map((gain) =>
    Array.from({ length: 256 }, (_, level) => gain * level),
  );
  const square = getRectangleCorners({ width: 20, height: 20 });
  const dentedSquare = [square[0], { x: 10, y: 1 }, ...square.slice(1)];
  const rightPixels = { x: 1, y: 0, width: 2, height: 1 };
  const halfPixelShift = [1, 0, 0.5, 0, 1, 0, 0, 0, 1];
  const twoPixels = { width: 2, height: 1, channelCount: 3, depth: "uint8" };
  const block = getRectangleCorners({ x: 1, width: 1, height: 1 });

  return {
    addMatrices: [cv.addMatrices(first, second), [3, 6, 12]],
    subtractMatrices: [cv.subtractMatrices(first, second), [-1, 2, 6]],
    multiplyMatrices: [cv.multiplyMatrices(first, second, 2), [4, 16, 54]],
    divideMatrices: [cv.divideMatrices(createBytes([9, 51, 102]), mask, 10), [0, 2, 4]],
    addWeighted: [cv.addWeighted(first, 2, second, 3, 1), [9, 15, 28]],
    scaleValues: [cv.scaleValues(first, 2, -1), [1, 7, 17]],
    getMinimum: [cv.getMinimum(first, second), [1, 2, 3]],
    getMaximum: [cv.getMaximum(first, second), [2, 4, 9]],
    getMagnitude: [cv.getMagnitude(first, second), [2.24, 4.47, 9.49]],
    compareValues: [cv.compareValues(first, ">=", 4), [0, 255, 255]],
    invertMask: [cv.invertMask(mask), [255, 0, 0]],
    getChannelMeans: [cv.getChannelMeans(first, mask), [6.5]],

    premultiplyAlpha: [cv.premultiplyAlpha(translucentPixel), [2, 4, 6, 51]],
    unpremultiplyAlpha: [cv.unpremultiplyAlpha(translucentPixel), [50, 100, 150, 51]],

    applyBoxBlur: [cv.applyBoxBlur(first, 3), [2, 4.67, 7.33]],
    getDerivative: [cv.getDerivative(first, "x"), [1.5, 4, 2.5]],
    applyMorphology: [cv.applyMorphology(impulse, "dilate", 2), [0, 9, 9, 9, 9, 9, 0]],
    fillHoles: [cv.fillHoles(diamond), [0, 255, 0, 255, 255, 255, 0, 255, 0]],
    mapLevels: [cv.mapLevels(pixel, Uint8Array.from(lookupTables[1])), [2, 4, 6]],
    applyLookupTables: [cv.applyLookupTables(pixel, lookupTables), [0.5, 4, 30]],

    createMatrix: [createRows("int32", [-1], [70000]), [-1, 70000]],
    createFilledMatrix: [cv.createFilledMatrix(twoPixels, [4, 5, 6]), [4, 5, 6, 4, 5, 6]],
    readMatrix: [Array.from(cv.readMatrix(pixel)), [1, 2, 3]],
    convertDepth: [cv.convertDepth(createFloats([-1, 1.6, 300]), "uint8"), [0, 2, 255]],
    cropMatrix: [cv.cropMatrix(diamond, { x: 1, y: 1, width: 1, height: 2 }), [0, 255]],
    padMatrix: [cv.padMatrix(createBytes([1]), 1, { value: 7 }), [7, 7, 7, 7, 1, 7, 7, 7, 7]],
    applyMask: [cv.applyMask(first, mask), [0, 4, 9]],
    selectByMask: [cv.selectByMask(mask, first, second), [2, 4, 9]],
    splitChannels: [cv.splitChannels(pixel)[2], [3]],
    mergeChannels: [cv.mergeChannels([pixel, createBytes([4])]), [1, 2, 3, 4]],
    transformChannels: [cv.transformChannels(pixel, [[1, 10, 20, 5]]), [86]],

    findContours: [cv.findContours(mask).map((points) => points.map(({ x }) => x)), [[1, 2]]],
    simplifyPolygon: [cv.simplifyPolygon(dentedSquare, 2), square],
    fillPolygons: [cv.fillPolygons(diamond, [block]), [0, 255, 255, 0, 255, 255, 0, 0, 0]],
    getMaskBounds: [cv.getMaskBounds(mask), rightPixels],
    labelComponents: [cv.labelComponents(mask).components, [{ label: 1, ...rightPixels, area: 2 }]],

    resizeMatrix: [cv.resizeMatrix(first, { width: 1, height: 1 }, "area"), [4.67]],
    warpPerspective: [cv.warpPerspective(first, halfPixelShift, first), [2.5, 6.5, 9]],
  };
}

/** Returns `{ operationName: { actual, expected } }`, with matrices read as rounded numbers. */
export function getOperationResults(cv) {
  const readResult = (result) =>
    result.handle ? Array.from(cv.readMatrix(result), (value) => round(value, 2)) : result;
  return cv.runInScope(() =>
    mapValues(runOperations(cv), ([actual, expected]) => ({
      actual: readResult(actual),
      expected,
    })),
  );
}
