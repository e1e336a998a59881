import memoize from "lodash/memoize";
import { MAX_PRICE } from "@/constants/limits";

const MAX_DECIMAL_COUNT = 2;
const GROUP_SIZE = 3;

// A symbol such as "€" or "NT$", or a unit that Chinese, Japanese or Korean writes after a price.
const CURRENCY_SIGN = /^(?:[a-z]{1,2}\$|\p{Sc})|(?:\p{Sc}|[円元块塊원])$/iu;
// An apostrophe marks the decimals in Spain ("4'50") and the thousands in Switzerland ("1'200").
const DIGITS_AND_SEPARATORS = /^[\d.,' ]+$/;
const MINUS_SIGN = /^[-−–] ?\p{Sc}?[\d.,]/u;
// Only the signs that name one currency. "$", "¥" and "元" each name several.
const CURRENCIES_BY_SIGN = { "€": "EUR", "£": "GBP", 円: "JPY", "₩": "KRW", 원: "KRW" };

// The number pad of an Arabic or Persian region types these. Each block starts at a multiple of 16.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const LOCALES_BY_GROUP_SEPARATOR = { ",": "en-US", ".": "de-DE", "'": "de-CH", "’": "de-CH" };

/**
 * Returns a locale that writes numbers with the device's separators. The device's own tag will not
 * do: Intl has no data for Japanese in Spain, "ja-ES", and falls back on Japan's separators.
 */
export function selectNumberLocale({ digitGroupingSeparator, decimalSeparator }) {
  return (
    LOCALES_BY_GROUP_SEPARATOR[digitGroupingSeparator] ??
    (decimalSeparator === "," ? "fr-FR" : "de-CH")
  );
}

const getSeparators = memoize((locale) => {
  // Spanish does not group a number of four digits.
  const separators = new Intl.NumberFormat(locale).format(1234567.5).match(/\P{Nd}/gu);
  return { groupSeparator: separators[0], decimalSeparator: separators.at(-1) };
});

// Chinese and Japanese keyboards put "。" and "、" on the full stop and comma keys. U+066B is the
// Arabic decimal separator.
function foldPriceText(text) {
  return text
    .normalize("NFKC")
    .replace(ARABIC_INDIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[。\u066b]/g, ".")
    .replaceAll("、", ",")
    .replaceAll("’", "'")
    .trim();
}

function hasDecimalSeparator(digitGroups, separators, locale) {
  const lastSeparator = separators.at(-1);
  if (separators.length === 0 || lastSeparator === " ") {
    return false;
  }
  if (separators.length > 1) {
    return lastSeparator !== separators[0];
  }
  const isGroupSeparator = lastSeparator === foldPriceText(getSeparators(locale).groupSeparator);
  return !(isGroupSeparator && isValidInteger(digitGroups, separators));
}

function isValidInteger([firstGroup, ...otherGroups], separators) {
  return (
    otherGroups.length === 0 ||
    (/^[1-9]\d{0,2}$/.test(firstGroup) &&
      otherGroups.every((group) => group.length === GROUP_SIZE) &&
      separators.every((separator) => separator === separators[0]))
  );
}

/**
 * Reads a typed price. `locale` is the device's, whose region decides whether "1,200" or "1.200"
 * is twelve hundred. Returns `{ price }`, with null for empty text, or `{ errorCode }`.
 */
export function parsePrice(text, locale) {
  const foldedText = foldPriceText(text);
  if (foldedText === "") {
    return { price: null };
  }
  const amount = foldedText.replace(CURRENCY_SIGN, "").trim();
  if (!DIGITS_AND_SEPARATORS.test(amount) || !/\d/.test(amount)) {
    return { errorCode: MINUS_SIGN.test(amount) ? "priceNegative" : "priceInvalid" };
  }

  const digitGroups = amount.split(/\D/);
  const separators = amount.match(/\D/g) ?? [];
  let decimals = "";
  if (hasDecimalSeparator(digitGroups, separators, locale)) {
    decimals = digitGroups.pop();
    separators.pop();
  }
  if (!isValidInteger(digitGroups, separators)) {
    return { errorCode: "priceInvalid" };
  }
  if (decimals.length > MAX_DECIMAL_COUNT) {
    return { errorCode: "priceTooManyDecimals" };
  }
  const price = Number(`${digitGroups.join("")}.${decimals}`);
  return price > MAX_PRICE ? { errorCode: "priceTooLarge" } : { price };
}

/** Returns the code of the currency that a sign in `text` names, or null. */
export function findTypedCurrency(text) {
  const [sign] = foldPriceText(text).match(CURRENCY_SIGN) ?? [];
  return CURRENCIES_BY_SIGN[sign] ?? null;
}

function getDecimalCount(price) {
  return Number.isInteger(price) ? 0 : MAX_DECIMAL_COUNT;
}

/** Returns the field text that `parsePrice` reads back as `price`. */
export function formatPriceInput(price, locale) {
  if (price === null) {
    return "";
  }
  const text = price.toFixed(getDecimalCount(price));
  return getSeparators(locale).decimalSeparator === "," ? text.replace(".", ",") : text;
}

const getMoneyFormat = memoize(
  (language, currency, decimalCount) =>
    new Intl.NumberFormat(language, {
      style: "currency",
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
  (...formatArguments) => formatArguments.join(),
);

/** Formats `price` unrounded, even in a currency that has no minor unit. */
export function formatMoney(price, currency, language) {
  return getMoneyFormat(language, currency, getDecimalCount(price)).format(price);
}
