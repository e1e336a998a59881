import { findBestPath } from "./findBestPath";

const ROW_COUNT = 16;
const OUTLIER_ROW = [0, 0, 0, 0, 1];
const rows = [OUTLIER_ROW, ...Array(ROW_COUNT - 1).fill([0, 1, 0, 0, 0])];

test("the path ignores a peak that is worth less than the steps to it", () => {
  expect(findBestPath(rows, 0.2)).toEqual(Array(ROW_COUNT).fill(1));
});

test("the path visits a peak that is worth more than the steps to it", () => {
  expect(findBestPath(rows, 0.1)).toEqual([4, ...Array(ROW_COUNT - 1).fill(1)]);
});
