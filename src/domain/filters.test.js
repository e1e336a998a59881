import { createMagnetPredicate, EMPTY_FILTERS, findPlacedMagnetIds, listYears } from "./filters";

const MAGNETS = [
  { id: "arch", place: "Rome", purchaseDate: "2023-05-12", price: 5, currency: "EUR" },
  { id: "gift", place: "rome", purchaseDate: "2024-12-31", price: 0, currency: "EUR" },
  { id: "cat", place: "Kyoto", purchaseDate: "2024-01-01", price: 5, currency: "JPY" },
  { id: "blank", place: null, purchaseDate: null, price: null, currency: null },
].map((fields) => ({ name: fields.id, story: "", ...fields }));

function findIds(filters, query = "") {
  const predicate = createMagnetPredicate({
    query,
    filters: { ...EMPTY_FILTERS, ...filters },
    placedMagnetIds: new Set(["arch", "cat"]),
  });
  return MAGNETS.filter(predicate).map(({ id }) => id);
}

test.each([
  ["no filter keeps every magnet", {}, ["arch", "gift", "cat", "blank"]],
  ["a place matches each of its spellings", { places: ["Rome"] }, ["arch", "gift"]],
  ["two places match either", { places: ["Rome", "Kyoto"] }, ["arch", "gift", "cat"]],
  ["a year includes its first and last day", { years: ["2024"] }, ["gift", "cat"]],
  ["a price range ignores other currencies", { minPrice: 1, currency: "EUR" }, ["arch"]],
  ["a price range includes its bounds", { minPrice: 5, maxPrice: 5, currency: "JPY" }, ["cat"]],
  ["a maximum of 0 finds gifts but no unpriced magnet", { maxPrice: 0, currency: "EUR" }, ["gift"]],
  ["isNotOnBoard drops placed magnets", { isNotOnBoard: true }, ["gift", "blank"]],
  ["different filters must all match", { places: ["Rome"], years: ["2024"] }, ["gift"]],
])("%s", (title, filters, expectedIds) => {
  expect(findIds(filters)).toEqual(expectedIds);
});

test("a query narrows the filtered magnets", () => {
  expect(findIds({ years: ["2024"] }, "kyo")).toEqual(["cat"]);
});

test("listYears lists each year once, the latest first", () => {
  expect(listYears(MAGNETS)).toEqual(["2024", "2023"]);
});

test("a placement on a board that is absent does not count", () => {
  const placements = new Map([
    [1, { boardId: "kitchen", magnetId: "arch" }],
    [2, { boardId: "deleted", magnetId: "cat" }],
  ]);

  expect(findPlacedMagnetIds(placements, new Map([["kitchen", {}]]))).toEqual(new Set(["arch"]));
});
