import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { listEntries } from "@/domain/board/entries";
import { selectBoardPlacements } from "@/stores/boardSelectors";
import { useCollectionStore } from "@/stores/collectionStore";

/** The saved `{ magnet, transform }` pairs of a board, from back to front. */
export function useBoardEntries(boardId) {
  const magnets = useCollectionStore((state) => state.magnets);
  const placements = useCollectionStore(
    useShallow((state) => selectBoardPlacements(state, boardId)),
  );

  return useMemo(() => listEntries(placements, magnets), [placements, magnets]);
}
