import { useBoardEntries } from "@/hooks/board/useBoardEntries";
import { useCollectionStore } from "@/stores/collectionStore";
import { BoardPreview } from "./BoardPreview";

/** A board's saved arrangement, `width` points wide. */
export function BoardThumbnail({ boardId, width }) {
  const board = useCollectionStore(({ boards }) => boards.get(boardId));
  const entries = useBoardEntries(boardId);

  return board ? <BoardPreview background={board} entries={entries} width={width} /> : null;
}
