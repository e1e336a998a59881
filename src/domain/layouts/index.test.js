import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { CANVAS_HEIGHT } from "@/domain/board/geometry";
import { createLayoutItems, listBounds } from "../../../test/layoutItems";
import { computeLayout } from ".";

function createItemsWith(field, values) {
  return createLayoutItems(values.length, (index) => ({ aspectRatio: 1, [field]: values[index] }));
}

/** Returns the `field` of each item, in rows from top to bottom. */
function listRows(layoutName, items, field) {
  const transforms = computeLayout(layoutName, items).map((transform, index) => ({
    ...transform,
    value: items[index][field],
  }));
  const rows = Object.values(groupBy(sortBy(transforms, ["y", "x"]), "y"));
  return rows.map((row) => row.map(({ value }) => value));
}

function listRadii(transforms) {
  return uniq(
    transforms.map(({ x, y }) => Math.hypot(x - 0.5, (y - 0.5) * CANVAS_HEIGHT).toFixed(6)),
  );
}

test("an empty board has an empty layout", () => {
  expect(computeLayout("circle", [], 1)).toEqual([]);
});

test("an unknown layoutName is rejected", () => {
  expect(() => computeLayout("spiral", [], 1)).toThrow(/layoutName .* received spiral/);
});

test("grid puts 12 magnets in 3 columns and 4 rows", () => {
  const rows = listRows("grid", createLayoutItems(12), "magnetId");
  expect(rows.map((row) => row.length)).toEqual([3, 3, 3, 3]);
});

test("rowsByPlace gives each place one row, alphabetically, with no place last", () => {
  const items = createItemsWith("place", ["Rome", null, "Évora", "rome ", "Kyoto"]);
  expect(listRows("rowsByPlace", items, "place")).toEqual([
    ["Évora"],
    ["Kyoto"],
    ["Rome", "rome "],
    [null],
  ]);
});

test("rowsByPlace keeps a short row in one line", () => {
  const items = createItemsWith("place", [...Array(4).fill("Kyoto"), "Rome", "Rome"]);
  expect(listRows("rowsByPlace", items, "place").map((row) => row.length)).toEqual([4, 2]);
});

test("rowsByPlace wraps a long row without mixing places", () => {
  const items = createItemsWith("place", [...Array(30).fill("Kyoto"), "Rome"]);
  const rows = listRows("rowsByPlace", items, "place");
  expect(rows.length).toBeGreaterThan(2);
  expect(rows.at(-1)).toEqual(["Rome"]);
});

test("rowsByPlace wraps a long row into rows of similar length", () => {
  const items = createLayoutItems(30, (index) => ({
    aspectRatio: 1,
    place: index < 8 ? "Kyoto" : "Rome",
  }));
  const [firstRow, secondRow] = listRows("rowsByPlace", items, "place");
  expect([firstRow.length, secondRow.length]).toEqual([4, 4]);
});

test("rowsByPlace centres each row", () => {
  const items = createItemsWith("place", ["Kyoto", "Rome", "Rome", "Rome"]);
  expect(computeLayout("rowsByPlace", items)[0].x).toBeCloseTo(0.5);
});

test("rowsByPlace shares rows where 8 places would form a thin column", () => {
  expect(listRows("rowsByPlace", createLayoutItems(8), "place").length).toBeLessThan(6);
});

test("places that share a row have a wider gap between them than within them", () => {
  const items = createLayoutItems(100, (index) => ({
    aspectRatio: 1,
    place: `Place ${100 + Math.floor(index / 2)}`,
  }));
  const [first, second, third] = computeLayout("rowsByPlace", items);
  expect(third.y).toBe(first.y);
  expect(third.x - second.x).toBeGreaterThan(1.3 * (second.x - first.x));
});

test("timeline gives each month one row, oldest first, with no date last", () => {
  const items = createItemsWith("purchaseDate", ["2024-01-20", null, "2023-05-02", "2024-01-03"]);
  expect(listRows("timeline", items, "purchaseDate")).toEqual([
    ["2023-05-02"],
    ["2024-01-03", "2024-01-20"],
    [null],
  ]);
});

test("timeline puts each later month further right", () => {
  const transforms = computeLayout(
    "timeline",
    createLayoutItems(5, () => ({ aspectRatio: 1 })),
  );
  expect(transforms).toEqual(sortBy(transforms, "x"));
});

test("scatter gives magnets of one shape similar sizes", () => {
  const items = createLayoutItems(20, () => ({ aspectRatio: 1 }));
  const scales = computeLayout("scatter", items, 1).map(({ scale }) => scale);
  expect(Math.max(...scales) / Math.min(...scales)).toBeLessThan(1.25);
});

test("scatter returns the same layout for the same seed", () => {
  const items = createLayoutItems(9);

  expect(computeLayout("scatter", items, 1)).toEqual(computeLayout("scatter", items, 1));
});

test("scatter returns another layout for another seed", () => {
  const items = createLayoutItems(9);

  expect(computeLayout("scatter", items, 1)).not.toEqual(computeLayout("scatter", items, 2));
});

test("scatter uses the rotation range of ±15°", () => {
  const rotations = computeLayout("scatter", createLayoutItems(300), 1).map(
    ({ rotation }) => rotation,
  );
  expect(Math.floor(Math.min(...rotations))).toBe(-15);
  expect(Math.ceil(Math.max(...rotations))).toBe(15);
});

test("circle puts 6 magnets at one distance from the centre", () => {
  expect(listRadii(computeLayout("circle", createLayoutItems(6)))).toHaveLength(1);
});

test("circle puts the first of 12 magnets at the centre of one ring", () => {
  const radii = listRadii(computeLayout("circle", createLayoutItems(12)));
  expect(radii).toEqual(["0.000000", expect.any(String)]);
});

test("circle puts 40 magnets on concentric rings", () => {
  expect(listRadii(computeLayout("circle", createLayoutItems(40)))).toHaveLength(3);
});

describe("mosaic", () => {
  const items = createLayoutItems(40, (index) => ({ scale: 0.5 + ((index * 7) % 40) / 20 }));
  const getArea = ({ width, height }) => width * height;
  const inputBounds = listBounds(
    items,
    items.map(({ scale }) => ({ x: 0, y: 0, scale, rotation: 0 })),
  );
  const largestFirst = sortBy(
    listBounds(items, computeLayout("mosaic", items)).map((bounds, index) => ({
      ...bounds,
      inputArea: getArea(inputBounds[index]),
    })),
    ({ inputArea }) => -inputArea,
  );

  test("keeps the order of the displayed areas", () => {
    expect(largestFirst).toEqual(sortBy(largestFirst, (bounds) => -getArea(bounds)));
  });

  test("packs the largest magnets above the smallest", () => {
    const centerYs = largestFirst.map(({ y }) => y);
    expect(Math.max(...centerYs.slice(0, 8))).toBeLessThan(Math.min(...centerYs.slice(-8)));
  });
});
