import { listUsedCurrencies, searchCurrencies } from "./currencies";

function findCodes(query, language = "en", preferredCodes = []) {
  return searchCurrencies(query, language, preferredCodes).map(({ code }) => code);
}

test.each([
  ["ｊｐｙ", "en", "JPY"],
  ["yen", "en", "JPY"],
  ["poland", "en", "PLN"],
  ["japon", "es", "JPY"],
  ["韩国", "zh-Hans", "KRW"],
  ["日圓", "zh-Hant", "JPY"],
  ["ゆーろ", "ja", "EUR"],
  ["태국", "ko", "THB"],
  ["thailand", "ko", "THB"],
])("%j in %s finds %s first", (query, language, code) => {
  expect(findCodes(query, language)[0]).toBe(code);
});

test("the list starts with the preferred currencies", () => {
  expect(findCodes("", "en", ["JPY", null, "EUR"]).slice(0, 3)).toEqual(["JPY", "EUR", "AED"]);
});

test("an exact code comes before a preferred currency", () => {
  expect(findCodes("all", "en", ["USD"]).slice(0, 2)).toEqual(["ALL", "USD"]);
});

test("a country's withdrawn currency follows its current one", () => {
  expect(findCodes("germany")).toEqual(["EUR", "DEM"]);
});

test("listUsedCurrencies lists the most frequent first", () => {
  const magnets = [
    { price: 1, currency: "JPY" },
    { price: 0, currency: "EUR" },
    { price: 2, currency: "EUR" },
    { price: null, currency: null },
  ];

  expect(listUsedCurrencies(magnets)).toEqual(["EUR", "JPY"]);
});
