import sumBy from "lodash/sumBy";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { createMagnetPredicate, EMPTY_FILTERS, findPlacedMagnetIds } from "@/domain/filters";
import { createLibraryIndexer, filterGroups } from "@/domain/grouping";
import { useTranslation } from "@/hooks/useTranslation";
import { useCollectionStore } from "@/stores/collectionStore";

const NO_MAGNETS = new Map();
const NO_CONSTRAINTS = { query: "", filters: EMPTY_FILTERS };

function countMagnets(groups) {
  return sumBy(groups, (group) => group.magnets.length);
}

function usePlacedMagnetIds() {
  const placements = useCollectionStore((collection) => collection.placements);
  const boards = useCollectionStore((collection) => collection.boards);
  return useMemo(() => findPlacedMagnetIds(placements, boards), [placements, boards]);
}

/**
 * The Library's `criteria`, which are `{ query, filters, grouping }`, and the `groups` that meet
 * them. The grid renders after the controls do, for `shownCriteria`, so typing never waits for it.
 */
export function useLibraryResults() {
  const { language } = useTranslation();
  const storedMagnets = useCollectionStore((collection) => collection.magnets);
  const [criteria, setCriteria] = useState({ ...NO_CONSTRAINTS, grouping: "all" });
  const shownCriteria = useDeferredValue(criteria);
  const magnets = useDeferredValue(storedMagnets, NO_MAGNETS);
  const placedMagnetIds = useDeferredValue(usePlacedMagnetIds());

  const indexMagnets = useMemo(() => createLibraryIndexer(language), [language]);
  const index = useMemo(() => indexMagnets(magnets), [indexMagnets, magnets]);
  const findGroups = useCallback(
    ({ query, filters, grouping }) =>
      filterGroups(index[grouping], createMagnetPredicate({ query, filters, placedMagnetIds })),
    [index, placedMagnetIds],
  );
  const groups = useMemo(() => findGroups(shownCriteria), [findGroups, shownCriteria]);

  function updateCriteria(changes) {
    setCriteria((previousCriteria) => ({ ...previousCriteria, ...changes }));
  }

  return {
    criteria,
    shownCriteria,
    groups,
    resultCount: countMagnets(groups),
    isEmpty: storedMagnets.size === 0,
    isIndexing: magnets.size === 0,
    updateCriteria,
    clearConstraints: () => updateCriteria(NO_CONSTRAINTS),
    countResults: (filters) => countMagnets(findGroups({ ...criteria, filters, grouping: "all" })),
  };
}
