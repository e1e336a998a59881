import { groupByKey } from "@/utils/groupByKey";
import { getTextComparator } from "./collation";
import { getPlaceKey, listPlaces } from "./places";

// A group is `{ key, magnets }`. The key is "" for the magnets that lack the grouped field.

export const GROUPINGS = ["all", "month", "place"];

/** Returns `magnets` ordered by the ISO timestamp in `field`, the latest first. */
export function sortLatestFirst(magnets, field) {
  // Sorting the timestamps themselves needs no comparator, which is slow to call without a JIT.
  const magnetsByTimestamp = groupByKey(magnets, (magnet) => magnet[field]);
  const timestamps = [...magnetsByTimestamp.keys()].sort().reverse();
  return timestamps.flatMap((timestamp) => magnetsByTimestamp.get(timestamp));
}

function groupByMonth(magnets) {
  const datedMagnets = magnets.filter(({ purchaseDate }) => purchaseDate !== null);
  const magnetsByMonth = groupByKey(sortLatestFirst(datedMagnets, "purchaseDate"), (magnet) =>
    magnet.purchaseDate.slice(0, "YYYY-MM".length),
  );
  return [
    ...Array.from(magnetsByMonth, ([key, monthMagnets]) => ({ key, magnets: monthMagnets })),
    { key: "", magnets: magnets.filter(({ purchaseDate }) => purchaseDate === null) },
  ];
}

function groupByPlace(magnets, language) {
  const compareText = getTextComparator(language);
  return [
    ...listPlaces(magnets).sort((first, second) => compareText(first.label, second.label)),
    { key: "", magnets: magnets.filter(({ place }) => getPlaceKey(place) === "") },
  ];
}

function removeEmptyGroups(groups) {
  return groups.filter((group) => group.magnets.length > 0);
}

/** Returns the sorted groups of each grouping, so that no search or regroup has to sort. */
export function createLibraryIndex(magnets, language) {
  const sortedMagnets = sortLatestFirst(magnets, "createdAt");
  return {
    all: removeEmptyGroups([{ key: "all", magnets: sortedMagnets }]),
    month: removeEmptyGroups(groupByMonth(sortedMagnets)),
    place: removeEmptyGroups(groupByPlace(sortedMagnets, language)),
  };
}

/** Returns `groups` with only the magnets that satisfy `predicate`. */
export function filterGroups(groups, predicate) {
  return removeEmptyGroups(
    groups.map(({ key, label, magnets }) => ({ key, label, magnets: magnets.filter(predicate) })),
  );
}

/**
 * Flattens `groups` for a virtualised list: a "header" item, then a "row" for each `columnCount`
 * magnets. The row of a group that has one magnet has the type "single".
 */
export function buildGridItems(groups, columnCount) {
  const items = [];
  for (const group of groups) {
    items.push({ type: "header", key: `header:${group.key}`, group });
    for (let index = 0; index < group.magnets.length; index += columnCount) {
      const magnets = group.magnets.slice(index, index + columnCount);
      const isLastRow = index + columnCount >= group.magnets.length;
      items.push({
        type: group.magnets.length === 1 ? "single" : "row",
        key: magnets[0].id,
        magnets,
        isLastRow,
      });
    }
  }
  return items;
}
