import memoize from "lodash/memoize";
import sortBy from "lodash/sortBy";
import upperFirst from "lodash/upperFirst";
import CURRENCIES from "@/constants/currencies.json";
import { createQueryMatcher, foldSearchText } from "./search";

const listCurrencies = memoize((language) =>
  CURRENCIES.map(({ code, isWithdrawn, names, countries }) => ({
    code,
    isWithdrawn,
    name: upperFirst(names[language]),
    searchText: foldSearchText(
      [code, names[language], countries[language], names.en, countries.en].join(" "),
    ),
  })),
);

/**
 * Returns the ISO 4217 currencies whose code, name or country matches `query`. An exact code comes
 * first, then `preferredCodes` in their order, then current currencies, then withdrawn ones.
 */
export function searchCurrencies(query, language, preferredCodes) {
  const matchesQuery = createQueryMatcher(query);
  const exactCode = foldSearchText(query).toUpperCase();
  const leadingCodes = [exactCode, ...preferredCodes];
  return sortBy(
    listCurrencies(language).filter((currency) => matchesQuery(currency.searchText)),
    ({ code }) => (leadingCodes.includes(code) ? leadingCodes.indexOf(code) : Infinity),
    "isWithdrawn",
  );
}

/** Returns the codes of the currencies that `magnets` have prices in, the most frequent first. */
export function listUsedCurrencies(magnets) {
  const countsByCode = new Map();
  for (const { price, currency } of magnets) {
    if (price !== null) {
      countsByCode.set(currency, (countsByCode.get(currency) ?? 0) + 1);
    }
  }
  return sortBy([...countsByCode.keys()], (code) => -countsByCode.get(code));
}
