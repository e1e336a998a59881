import difference from "lodash/difference";
import flatMap from "lodash/flatMap";
import mapValues from "lodash/mapValues";
import partition from "lodash/partition";
import { groupByKey } from "@/utils/groupByKey";
import { getTextComparator } from "./collation";
import { getMonthKey } from "./dates";
import { getPlaceKey, getPlaceLabel } from "./places";

// A group is `{ key, magnets }`. The key is "" for the magnets that lack the grouped field.

function compareDescending(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? 1 : -1;
}

/** Returns `magnets` ordered by the ISO timestamp in `field`, the latest first. */
export function sortLatestFirst(magnets, field) {
  return [...magnets].sort((first, second) => compareDescending(first[field], second[field]));
}

const GROUPING_RULES = {
  all: {
    getKey: () => "all",
    createGroup: (key, magnets) => ({ key, magnets }),
    compareGroups: () => 0,
  },
  month: {
    getKey: ({ purchaseDate }) => getMonthKey(purchaseDate),
    createGroup: (key, magnets) => ({ key, magnets: sortLatestFirst(magnets, "purchaseDate") }),
    compareGroups: (first, second) => compareDescending(first.key, second.key),
  },
  place: {
    getKey: ({ place }) => getPlaceKey(place),
    createGroup: (key, magnets) => ({ key, label: key && getPlaceLabel(magnets), magnets }),
    compareGroups: (first, second, compareText) => compareText(first.label, second.label),
  },
};

export const GROUPINGS = Object.keys(GROUPING_RULES);

/** Returns the magnets of `magnetsById` that `otherMagnetsById` lacks or holds another version of. */
function subtractMagnets(magnetsById, otherMagnetsById) {
  return [...magnetsById.values()].filter((magnet) => otherMagnetsById.get(magnet.id) !== magnet);
}

function updateGroups(groups, rule, { removedMagnets, addedMagnets }, compareText) {
  const changedKeys = new Set([...removedMagnets, ...addedMagnets].map(rule.getKey));
  const [changedGroups, unchangedGroups] = partition(groups, ({ key }) => changedKeys.has(key));
  const keptMagnets = difference(flatMap(changedGroups, "magnets"), removedMagnets);
  const magnets = sortLatestFirst([...keptMagnets, ...addedMagnets], "createdAt");
  const rebuiltGroups = Array.from(groupByKey(magnets, rule.getKey), ([key, groupMagnets]) =>
    rule.createGroup(key, groupMagnets),
  );
  const [keyedGroups, keylessGroups] = partition([...unchangedGroups, ...rebuiltGroups], "key");
  keyedGroups.sort((first, second) => rule.compareGroups(first, second, compareText));
  return [...keyedGroups, ...keylessGroups];
}

/**
 * Returns `indexMagnets(magnetsById)`, which returns the sorted groups of each grouping, so that no
 * search or regroup has to sort. It rebuilds only the groups that changed since its previous call.
 */
export function createLibraryIndexer(language) {
  const compareText = getTextComparator(language);
  let indexedMagnetsById = new Map();
  let index = mapValues(GROUPING_RULES, () => []);

  return function indexMagnets(magnetsById) {
    const changes = {
      removedMagnets: subtractMagnets(indexedMagnetsById, magnetsById),
      // Sorting them here leaves little for each grouping to sort at start-up.
      addedMagnets: sortLatestFirst(subtractMagnets(magnetsById, indexedMagnetsById), "createdAt"),
    };
    indexedMagnetsById = magnetsById;
    index = mapValues(GROUPING_RULES, (rule, grouping) =>
      updateGroups(index[grouping], rule, changes, compareText),
    );
    return index;
  };
}

/** Returns the `groups` that have magnets which satisfy `predicate`, with only those magnets. */
export function filterGroups(groups, predicate) {
  return groups
    .map(({ key, label, magnets }) => ({ key, label, magnets: magnets.filter(predicate) }))
    .filter((group) => group.magnets.length > 0);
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
