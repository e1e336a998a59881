import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";

// Every thumbnail selects its placements, so each version of the map is grouped only once.
const placementGroupsCache = new WeakMap();

export function selectBoardPlacements({ placements }, boardId) {
  if (!placementGroupsCache.has(placements)) {
    placementGroupsCache.set(placements, groupBy([...placements.values()], "boardId"));
  }
  return placementGroupsCache.get(placements)[boardId] ?? [];
}

export function selectSortedBoards({ boards }) {
  return orderBy([...boards.values()], ["sortIndex", "createdAt", "id"]);
}
