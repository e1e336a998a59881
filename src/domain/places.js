import memoize from "lodash/memoize";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import { groupByKey } from "@/utils/groupByKey";
import { createQueryMatcher, foldSearchText } from "./search";

/** Returns one key for every spelling of `place`, and "" when there is no place. */
export const getPlaceKey = memoize((place) => foldSearchText(place ?? ""));

// Prefers a mixed-case spelling, then the most frequent one.
function selectSpelling(magnets) {
  const [{ place: firstSpelling }] = magnets;
  if (magnets.every(({ place }) => place === firstSpelling)) {
    return firstSpelling;
  }
  const magnetsBySpelling = groupByKey(magnets, ({ place }) => place);
  const [spelling] = sortBy(
    [...magnetsBySpelling.keys()],
    (place) => place === place.toLowerCase() || place === place.toUpperCase(),
    (place) => -magnetsBySpelling.get(place).length,
  );
  return spelling;
}

/** Returns the best spelling of the place that `magnets` share. */
export function getPlaceLabel(magnets) {
  return selectSpelling(magnets).trim();
}

/** Returns `{ key, label, magnets }` for each place, in the order of its first magnet. */
export function listPlaces(magnets) {
  const magnetsByKey = groupByKey(magnets, ({ place }) => getPlaceKey(place));
  magnetsByKey.delete("");
  return Array.from(magnetsByKey, ([key, placeMagnets]) => ({
    key,
    label: getPlaceLabel(placeMagnets),
    magnets: placeMagnets,
  }));
}

/** Returns the `places` that match `query`, with those that start with it first. */
export function searchPlaces(places, query) {
  const matchesQuery = createQueryMatcher(query);
  const prefix = foldSearchText(query);
  const matchingPlaces = places.filter(({ key }) => matchesQuery(key));
  return partition(matchingPlaces, ({ key }) => key.startsWith(prefix)).flat();
}
