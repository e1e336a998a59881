import * as fc from "fast-check";
import { MAX_PRICE } from "@/constants/limits";
import {
  findTypedCurrency,
  formatMoney,
  formatPriceInput,
  parsePrice,
  selectNumberLocale,
} from "./price";
import { magnetFieldSchemas } from "./schemas";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 };
const anyLocale = fc.constantFrom("en-US", "es-ES", "es-MX", "fr-FR", "de-CH", "ja-JP", "ar-EG");
const anyPrice = fc.integer({ min: 0, max: MAX_PRICE * 100 }).map((cents) => cents / 100);

describe("parsePrice", () => {
  test.each([
    ["", "en-US", null],
    [" \u3000", "en-US", null],
    ["0", "en-US", 0],
    ["4,50", "en-US", 4.5],
    ["4.50", "es-ES", 4.5],
    ["4.", "en-US", 4],
    [",5", "en-US", 0.5],
    ["1,200", "en-US", 1200],
    ["1,200", "es-MX", 1200],
    ["1.200", "es-ES", 1200],
    ["1.200,50", "en-US", 1200.5],
    ["1,200.50", "es-ES", 1200.5],
    ["1.200.000", "en-US", 1200000],
    ["1\u202f200,50", "fr-FR", 1200.5],
    ["1’200.50", "de-CH", 1200.5],
    ["1'200", "de-CH", 1200],
    ["4'50", "es-ES", 4.5],
    ["１２００", "ja-JP", 1200],
    ["￥１，２００", "ja-JP", 1200],
    ["1、200円", "ja-JP", 1200],
    ["4。5元", "zh-CN", 4.5],
    ["NT$120", "zh-TW", 120],
    ["5,000원", "ko-KR", 5000],
    ["٤٫٥٠", "ar-EG", 4.5],
    ["۱۲۰۰", "fa-IR", 1200],
    [" €4.5 ", "en-US", 4.5],
    ["4,50 €", "es-ES", 4.5],
  ])("reads %j in %s as %p", (text, locale, price) => {
    expect(parsePrice(text, locale)).toEqual({ price });
  });

  test.each([
    ["4.999", "en-US", "priceTooManyDecimals"],
    ["4,999", "es-ES", "priceTooManyDecimals"],
    ["4'999", "es-ES", "priceTooManyDecimals"],
    ["1.200", "fr-FR", "priceTooManyDecimals"],
    ["0,500", "en-US", "priceTooManyDecimals"],
    ["1,200.505", "en-US", "priceTooManyDecimals"],
    ["-4", "en-US", "priceNegative"],
    ["−4", "en-US", "priceNegative"],
    ["－４", "ja-JP", "priceNegative"],
    ["-€4", "en-US", "priceNegative"],
    ["€-4", "en-US", "priceNegative"],
    ["four", "en-US", "priceInvalid"],
    ["12abc", "en-US", "priceInvalid"],
    ["1e3", "en-US", "priceInvalid"],
    ["1万", "ja-JP", "priceInvalid"],
    ["4-5", "en-US", "priceInvalid"],
    ["4 50", "en-US", "priceInvalid"],
    ["1.2.3", "en-US", "priceInvalid"],
    ["4..5", "en-US", "priceInvalid"],
    ["12,34.5", "en-US", "priceInvalid"],
    ["€", "en-US", "priceInvalid"],
    [".", "en-US", "priceInvalid"],
    ["1000000000000", "en-US", "priceTooLarge"],
  ])("rejects %j in %s with %s", (text, locale, errorCode) => {
    expect(parsePrice(text, locale)).toEqual({ errorCode });
  });

  test("reads back every price that formatPriceInput writes", () => {
    const property = fc.property(anyPrice, anyLocale, (price, locale) => {
      expect(parsePrice(formatPriceInput(price, locale), locale)).toEqual({ price });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("accepts only prices that a magnet can store", () => {
    const anyText = fc.string({ unit: fc.constantFrom(..."0123456789.,' -€e"), maxLength: 9 });
    const property = fc.property(anyText, anyLocale, (text, locale) => {
      const { price, errorCode } = parsePrice(text, locale);
      fc.pre(errorCode === undefined);
      expect(magnetFieldSchemas.price.parse(price)).toBe(price);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  [",", ".", "1,200", { price: 1200 }],
  [".", ",", "1.200", { price: 1200 }],
  [".", ",", "4,999", { errorCode: "priceTooManyDecimals" }],
  ["\u202f", ",", "4,999", { errorCode: "priceTooManyDecimals" }],
  ["\u00a0", ".", "4,999", { errorCode: "priceTooManyDecimals" }],
  ["’", ".", "1’200", { price: 1200 }],
])(
  "a device with the separators %j and %j reads %j as %j",
  (digitGroupingSeparator, decimalSeparator, text, expectedResult) => {
    const locale = selectNumberLocale({ digitGroupingSeparator, decimalSeparator });

    expect(parsePrice(text, locale)).toEqual(expectedResult);
  },
);

test.each([
  [" €4.5", "EUR"],
  ["５５０円", "JPY"],
  ["$4", null],
  ["4", null],
])("findTypedCurrency(%j) is %p", (text, currency) => {
  expect(findTypedCurrency(text)).toBe(currency);
});

describe("formatMoney", () => {
  test.each([
    [660, "JPY", "en", "¥660"],
    [660.5, "JPY", "en", "¥660.50"],
    [4.5, "EUR", "es", "4,50\u00a0€"],
    [0, "USD", "en", "$0"],
  ])("writes %p %s in %s as %j", (price, currency, language, text) => {
    expect(formatMoney(price, currency, language)).toBe(text);
  });

  test("never rounds a stored price", () => {
    const property = fc.property(anyPrice, fc.constantFrom("JPY", "KRW", "EUR"), (price, code) => {
      expect(parsePrice(formatMoney(price, code, "en"), "en-US")).toEqual({ price });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
