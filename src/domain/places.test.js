import { listPlaces, searchPlaces } from "./places";

function createPlaces(spellings) {
  return listPlaces(spellings.map((place) => ({ place })));
}

function getLabels(places) {
  return places.map(({ label }) => label);
}

test("spellings that differ in case or spacing form one place", () => {
  const places = createPlaces(["Rome", "rome", "Rome "]);

  expect(places.map(({ magnets }) => magnets.length)).toEqual([3]);
});

test("a place is labelled by its capitalised spelling", () => {
  expect(getLabels(createPlaces(["rome", "ROME", "rome", "Rome"]))).toEqual(["Rome"]);
});

test("a place is labelled by the most frequent of its capitalised spellings", () => {
  expect(getLabels(createPlaces(["Malaga", "Málaga", "Málaga"]))).toEqual(["Málaga"]);
});

test("magnets without a place form no place", () => {
  expect(createPlaces([null, " "])).toEqual([]);
});

test("searchPlaces lists places that start with the query first", () => {
  const places = createPlaces(["Tromsø", "Kyoto", "Rome"]);

  expect(getLabels(searchPlaces(places, "rom"))).toEqual(["Rome", "Tromsø"]);
});
