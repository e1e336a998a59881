import * as fc from "fast-check";
import { buildGridItems, createLibraryIndexer, filterGroups, GROUPINGS } from "./grouping";

const SEED = 5;
const anyFields = fc.record({
  place: fc.constantFrom(null, "Rome", "rome ", "Kyoto", "__proto__", "\u200b"),
  purchaseDate: fc.constantFrom(null, "2023-05-01", "2023-05-31", "2024-01-01"),
});

function createMagnetsById(fieldSets) {
  const magnets = fieldSets.map((fields, index) => ({
    id: index,
    place: null,
    purchaseDate: null,
    createdAt: new Date(index).toISOString(),
    ...fields,
  }));
  return new Map(magnets.map((magnet) => [magnet.id, magnet]));
}

function createIndex(fieldSets, language = "en") {
  return createLibraryIndexer(language)(createMagnetsById(fieldSets));
}

function getIds({ magnets }) {
  return magnets.map(({ id }) => id);
}

test("All lists the newest magnet first", () => {
  expect(createIndex([{}, {}, {}]).all.map(getIds)).toEqual([[2, 1, 0]]);
});

test("months run newest first, with undated magnets last", () => {
  const index = createIndex([{}, { purchaseDate: "2023-05-12" }, { purchaseDate: "2024-01-31" }]);

  expect(index.month.map(({ key }) => key)).toEqual(["2024-01", "2023-05", ""]);
});

test("a month lists its latest purchase first", () => {
  const index = createIndex([{ purchaseDate: "2023-05-31" }, { purchaseDate: "2023-05-01" }]);

  expect(index.month.map(getIds)).toEqual([[0, 1]]);
});

test.each([
  ["en", ["amsterdam", "Ávila", "Łódź", "Zurich"]],
  ["en", ["Pier 9", "Pier 39"]],
  ["es", ["Nules", "Ñuble", "Oviedo"]],
  ["zh-Hans", ["北京", "上海", "西安"]],
  ["ko", ["경주", "부산", "서울"]],
])("places in %s sort as %j", (language, places) => {
  const index = createIndex(
    places.map((place) => ({ place })),
    language,
  );

  expect(index.place.map(({ label }) => label)).toEqual(places);
});

test("magnets without a place come after every place", () => {
  expect(createIndex([{ place: "Zurich" }, {}]).place.map(getIds)).toEqual([[0], [1]]);
});

test("filterGroups drops a group that has no match", () => {
  const { place: groups } = createIndex([{ place: "Rome" }, { place: "Kyoto" }]);

  expect(filterGroups(groups, ({ id }) => id === 0).map(({ label }) => label)).toEqual(["Rome"]);
});

test("buildGridItems puts a header over rows of columnCount magnets", () => {
  const items = buildGridItems(createIndex([{}, {}, {}, {}]).all, 3);

  expect(items).toMatchObject([
    { type: "header" },
    { type: "row", magnets: { length: 3 }, isLastRow: false },
    { type: "row", magnets: { length: 1 }, isLastRow: true },
  ]);
});

test("buildGridItems gives a group of one magnet a single row", () => {
  const items = buildGridItems(createIndex([{}]).all, 3);

  expect(items.map(({ type }) => type)).toEqual(["header", "single"]);
});

test("every grouping puts each magnet in the grid exactly once", () => {
  const property = fc.property(
    fc.array(anyFields, { maxLength: 30 }),
    fc.constantFrom(...GROUPINGS),
    fc.integer({ min: 2, max: 6 }),
    (fieldSets, grouping, columnCount) => {
      const items = buildGridItems(createIndex(fieldSets)[grouping], columnCount);
      const ids = items.filter(({ type }) => type !== "header").flatMap(getIds);
      expect(ids.sort((first, second) => first - second)).toEqual([...fieldSets.keys()]);
    },
  );

  fc.assert(property, { seed: SEED });
});

test("an index that is updated after edits and deletions equals a new index", () => {
  const anyEdits = fc.array(fc.tuple(fc.nat(9), fc.option(anyFields)));
  const property = fc.property(anyEdits, (edits) => {
    const indexMagnets = createLibraryIndexer("en");
    const magnetsById = createMagnetsById([{}, {}, {}]);
    for (const [id, fields] of edits) {
      if (fields === null) {
        magnetsById.delete(id);
      } else {
        magnetsById.set(id, { id, createdAt: new Date(id).toISOString(), ...fields });
      }
      expect(indexMagnets(new Map(magnetsById))).toEqual(createLibraryIndexer("en")(magnetsById));
    }
  });

  fc.assert(property, { seed: SEED });
});
