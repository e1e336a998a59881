import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import { memoizeByReference } from "@/utils/memoizeByReference";

const groupPlacementsByBoard = memoizeByReference((placements) =>
  groupBy([...placements.values()], "boardId"),
);

export function selectBoardPlacements({ placements }, boardId) {
  return groupPlacementsByBoard(placements)[boardId] ?? [];
}

export function selectSortedBoards({ boards }) {
  return orderBy([...boards.values()], ["sortIndex", "createdAt", "id"]);
}
