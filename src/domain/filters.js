import { getPlaceKey } from "./places";
import { createQueryMatcher, getSearchText } from "./search";

/** A magnet must pass every filter, and match any one of the `places` and of the `years`. */
export const EMPTY_FILTERS = {
  places: [],
  years: [],
  minPrice: null,
  maxPrice: null,
  currency: null,
  isNotOnBoard: false,
};

export function hasPriceRange({ minPrice, maxPrice }) {
  return minPrice !== null || maxPrice !== null;
}

export function countFilters(filters) {
  const { places, years, isNotOnBoard } = filters;
  return places.length + years.length + Number(hasPriceRange(filters)) + Number(isNotOnBoard);
}

function getYear({ purchaseDate }) {
  return purchaseDate?.slice(0, "YYYY".length);
}

/** Returns the years that `magnets` were bought in, the latest first. */
export function listYears(magnets) {
  return [...new Set(magnets.map(getYear))].filter(Boolean).sort().reverse();
}

function isInPriceRange({ price, currency }, range) {
  return (
    price !== null &&
    currency === range.currency &&
    price >= (range.minPrice ?? 0) &&
    price <= (range.maxPrice ?? Infinity)
  );
}

/** Returns the ids of the magnets that are on a board. Both arguments are Maps by id. */
export function findPlacedMagnetIds(placements, boards) {
  const magnetIds = new Set();
  placements.forEach(({ boardId, magnetId }) => {
    if (boards.has(boardId)) {
      magnetIds.add(magnetId);
    }
  });
  return magnetIds;
}

/** Returns a predicate that tells whether a magnet passes `filters` and matches `query`. */
export function createMagnetPredicate({ query, filters, placedMagnetIds }) {
  const { places, years, isNotOnBoard } = filters;
  const placeKeys = places.map((place) => getPlaceKey(place));
  const hasRange = hasPriceRange(filters);
  const matchesQuery = createQueryMatcher(query);
  return (magnet) =>
    (placeKeys.length === 0 || placeKeys.includes(getPlaceKey(magnet.place))) &&
    (years.length === 0 || years.includes(getYear(magnet))) &&
    (!hasRange || isInPriceRange(magnet, filters)) &&
    (!isNotOnBoard || !placedMagnetIds.has(magnet.id)) &&
    // An empty query also fills the cache of search text, so the first keystroke folds nothing.
    matchesQuery(getSearchText(magnet));
}
