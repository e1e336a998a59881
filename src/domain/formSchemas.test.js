import {
  createFilterFormSchema,
  createMagnetFormSchema,
  getBatchDetails,
  getChangedDetails,
} from "./formSchemas";

const FORM_VALUES = {
  name: "Colosseum",
  place: "",
  purchaseDate: null,
  price: "",
  currency: "EUR",
  story: "",
  appliesToBatch: false,
};

function parseForm(values, storedDate = null) {
  return createMagnetFormSchema("en-US", storedDate).safeParse({ ...FORM_VALUES, ...values });
}

function getErrors({ error }) {
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path, message]) ?? []);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 0, 15, 0, 1) }));
afterEach(() => jest.useRealTimers());

describe("the magnet form", () => {
  test("reads the typed price", () => {
    expect(parseForm({ price: "4,50" }).data).toMatchObject({ price: 4.5, currency: "EUR" });
  });

  test("stores no currency without a price", () => {
    expect(parseForm({}).data).toMatchObject({ price: null, currency: null });
  });

  test.each([
    [{ name: "nameRequired" }, { name: "  " }],
    [{ name: "nameTooLong" }, { name: "a".repeat(81) }],
    [{ place: "placeTooLong" }, { place: "a".repeat(81) }],
    [{ story: "storyTooLong" }, { story: "a".repeat(5001) }],
    [{ purchaseDate: "dateInFuture" }, { purchaseDate: "2026-01-16" }],
    [{ currency: "currencyRequired" }, { price: "0", currency: null }],
    [
      { name: "nameRequired", price: "priceInvalid" },
      { name: "", price: "free" },
    ],
  ])("reports %j", (errors, values) => {
    expect(getErrors(parseForm(values))).toEqual(errors);
  });

  test("counts an emoji as one character", () => {
    expect(parseForm({ name: "🗼".repeat(80) }).success).toBe(true);
  });

  test("accepts today from its first minute", () => {
    expect(parseForm({ purchaseDate: "2026-01-15" }).success).toBe(true);
  });

  test("accepts a stored date that is tomorrow in this time zone", () => {
    expect(parseForm({ purchaseDate: "2026-01-16" }, "2026-01-16").success).toBe(true);
  });
});

test("the filter form reports a maximum below the minimum", () => {
  const result = createFilterFormSchema("en-US").safeParse({ minPrice: "10", maxPrice: "9" });

  expect(getErrors(result)).toEqual({ maxPrice: "priceRangeReversed" });
});

describe("getChangedDetails", () => {
  const magnet = { name: "Arch", place: "Rome", price: 4, currency: "EUR" };

  test("omits unchanged fields", () => {
    expect(getChangedDetails(magnet, { ...magnet, place: null })).toEqual({ place: null });
  });

  test("pairs a changed price with its currency", () => {
    expect(getChangedDetails(magnet, { ...magnet, price: 5 })).toEqual({
      price: 5,
      currency: "EUR",
    });
  });
});

test("getBatchDetails omits an empty date", () => {
  expect(getBatchDetails({ name: "Arch", place: "Rome", purchaseDate: null })).toEqual({
    place: "Rome",
  });
});
