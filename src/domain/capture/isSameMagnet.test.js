import { getRectangleCorners } from "@/utils/geometry/quad";
import { isSameMagnet } from "./isSameMagnet";

function createSquare(x, y, sideLength) {
  const cropQuad = getRectangleCorners({ x, y, width: sideLength, height: sideLength });
  return { cropQuad, outline: cropQuad };
}

const SQUARE = createSquare(0.2, 0.2, 0.4);

test.each([
  ["a fragment of it", createSquare(0.3, 0.3, 0.1), true],
  ["an area around it", createSquare(0.1, 0.1, 0.8), true],
  ["a neighbour that overlaps its edge", createSquare(0.55, 0.2, 0.4), false],
  ["a distant magnet", createSquare(0.8, 0.8, 0.1), false],
])("isSameMagnet compares a magnet with %s", (_, candidate, expectedResult) => {
  expect(isSameMagnet(SQUARE, candidate)).toBe(expectedResult);
});

test("a magnet in an empty corner of another's quad is a different magnet", () => {
  const triangle = { ...SQUARE, outline: SQUARE.cropQuad.slice(1) };

  expect(isSameMagnet(triangle, createSquare(0.2, 0.2, 0.15))).toBe(false);
});
