import mapValues from "lodash/mapValues";
import { loadNodeOpenCv } from "../../../test/nodeOpenCv";
import { getOperationResults } from "../../../test/vision/operationCases";

const SHAPE = { width: 2, height: 2, depth: "uint8" };
let cv;

beforeAll(async () => {
  cv = await loadNodeOpenCv();
});

test("every operation returns the expected values on OpenCV.js", () => {
  const results = getOperationResults(cv);

  expect(mapValues(results, "actual")).toEqual(mapValues(results, "expected"));
});

test("every operation on matrices has a case that the native tests also run", () => {
  const results = getOperationResults(cv);

  const namesWithoutCase = Object.keys(cv).filter((name) => !(name in results));

  expect(namesWithoutCase).toEqual([
    "readImage",
    "writePng",
    "runInScope",
    "runInAsyncScope",
    "retainMatrix",
  ]);
});

test("a scope releases its matrices except those that it returns", () => {
  cv.runInScope(() => {
    let temporary;
    const { result } = cv.runInScope(() => {
      temporary = cv.createFilledMatrix(SHAPE, 1);
      return { result: cv.addMatrices(temporary, temporary) };
    });

    expect([temporary.handle.isDeleted(), result.handle.isDeleted()]).toEqual([true, false]);
  });
});

test("a scope releases its matrices when OpenCV throws", async () => {
  let matrix;

  const promise = cv.runInAsyncScope(async () => {
    matrix = cv.createFilledMatrix(SHAPE, 1);
    cv.cropMatrix(matrix, { x: 0, y: 0, width: 9, height: 9 });
  });

  await expect(promise).rejects.toThrow(/roi/);
  expect(matrix.handle.isDeleted()).toBe(true);
});

test("an operation outside any scope throws instead of leaking", () => {
  expect(() => cv.createFilledMatrix(SHAPE, 1)).toThrow(/outside runInScope/);
});
