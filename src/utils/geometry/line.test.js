import { createPoints } from "../../../test/vision/createPoints";
import { createLine, fitLine, getLineOffset, intersectLines } from "./line";

test("fitLine fits a vertical line", () => {
  const line = fitLine(createPoints(4, 0, 6, 0, 4, 100, 6, 100));

  expect(getLineOffset(line, { x: 5, y: 1000 })).toBeCloseTo(0);
});

test("intersectLines finds a point beyond both segments", () => {
  const first = createLine(...createPoints(0, 0, 1, 1));
  const second = createLine(...createPoints(10, 0, 9, 1));

  expect(intersectLines(first, second)).toEqual({ x: expect.closeTo(5), y: expect.closeTo(5) });
});
