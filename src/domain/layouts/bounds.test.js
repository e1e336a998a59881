import * as fc from "fast-check";
import { CANVAS_HEIGHT } from "@/domain/board/geometry";
import { transformSchema } from "@/domain/schemas";
import {
  createLayoutItems,
  findOverlappingBounds,
  getMonthDate,
  listBounds,
} from "../../../test/layoutItems";
import { computeLayout, LAYOUT_NAMES } from ".";

// Shrinking a counterexample of 100 magnets takes many minutes, so a failure is reported as found.
const PROPERTY_OPTIONS = { seed: 4, numRuns: 40, endOnFailure: true };

const itemFieldsArbitrary = fc.record({
  aspectRatio: fc.integer({ min: -20, max: 20 }).map((step) => 4 ** (step / 20)),
  scale: fc.integer({ min: 2, max: 40 }).map((tenths) => tenths / 10),
  place: fc.option(fc.nat(12).map((index) => `Place ${index}`)),
  purchaseDate: fc.option(fc.nat(40).map(getMonthDate)),
});

function assertForRandomItems(maxLength, assertion) {
  const itemsArbitrary = fc
    .array(itemFieldsArbitrary, { minLength: 1, maxLength, size: "max" })
    .map((fields) => createLayoutItems(fields.length, (index) => fields[index]));
  fc.assert(fc.property(itemsArbitrary, fc.integer(), assertion), PROPERTY_OPTIONS);
}

function isOutsideMargin({ x, y, width, height }) {
  return (
    Math.abs(x - 0.5) + width / 2 > 0.46 ||
    Math.abs(y - CANVAS_HEIGHT / 2) + height / 2 > 0.46 * CANVAS_HEIGHT
  );
}

describe.each(LAYOUT_NAMES)("%s", (layoutName) => {
  const getBounds = (items, seed) => listBounds(items, computeLayout(layoutName, items, seed));

  test("keeps 1 to 300 magnets inside the margin", () => {
    assertForRandomItems(300, (items, seed) => {
      expect(getBounds(items, seed).filter(isOutsideMargin)).toEqual([]);
    });
  });

  test("returns a valid transform for each of 1 to 300 magnets", () => {
    assertForRandomItems(300, (items, seed) => {
      const validIds = computeLayout(layoutName, items, seed)
        .filter((transform) => transformSchema.safeParse(transform).success)
        .map(({ magnetId }) => magnetId);
      expect(validIds).toEqual(items.map(({ magnetId }) => magnetId));
    });
  });

  test("overlaps none of 1 to 100 magnets", () => {
    assertForRandomItems(100, (items, seed) => {
      expect(findOverlappingBounds(getBounds(items, seed))).toEqual([]);
    });
  });

  describe.each([0.25, 1, 4])(
    "with distinct places and months at aspect ratio %d",
    (aspectRatio) => {
      const getUniformBounds = (itemCount) =>
        getBounds(
          createLayoutItems(itemCount, () => ({ aspectRatio })),
          itemCount,
        );

      test("stays inside the margin", () => {
        const allBounds = [1, 2, 3, 6, 17, 100, 299, 300].flatMap(getUniformBounds);
        expect(allBounds.filter(isOutsideMargin)).toEqual([]);
      });

      test("has no overlap at any count up to 100", () => {
        for (let itemCount = 1; itemCount <= 100; itemCount += 1) {
          expect(findOverlappingBounds(getUniformBounds(itemCount))).toEqual([]);
        }
      });
    },
  );

  test.each([1, 2, 6, 20, 100])(
    "covers over a tenth of the canvas with %d magnets",
    (itemCount) => {
      const coveredArea = getBounds(createLayoutItems(itemCount)).reduce(
        (area, { width, height }) => area + width * height,
        0,
      );
      expect(coveredArea / CANVAS_HEIGHT).toBeGreaterThan(0.1);
    },
  );
});
