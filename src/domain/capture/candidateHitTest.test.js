import { getRectangleCorners } from "@/utils/geometry/quad";
import { findTappedCandidate, getCheckboxCenter } from "./candidateHitTest";

const FRAME = { x: 0, y: 0, width: 400, height: 400 };
const LARGE = { outline: getRectangleCorners({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }) };
const SMALL = { outline: getRectangleCorners({ x: 0.3, y: 0.5, width: 0.2, height: 0.2 }) };

test.each([
  ["inside one outline", { x: 250, y: 250 }, LARGE],
  ["inside two outlines", { x: 150, y: 250 }, SMALL],
  ["on a checkbox over another outline", { x: 208, y: 192 }, SMALL],
  ["just outside a checkbox", { x: 320, y: 100 }, LARGE],
  ["on the surface", { x: 20, y: 20 }, null],
])("findTappedCandidate resolves a tap %s", (_, stagePoint, expectedCandidate) => {
  expect(findTappedCandidate([LARGE, SMALL], stagePoint, FRAME)).toBe(expectedCandidate);
});

test("the checkbox of a magnet that fills the photo stays inside it", () => {
  const outline = getRectangleCorners({ width: 1, height: 1 });

  expect(getCheckboxCenter({ outline }, FRAME)).toEqual({ x: 385, y: 15 });
});
