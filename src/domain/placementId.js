import { v5 as createNameUuid } from "uuid";

/** Every device derives the same id, so sync cannot duplicate a magnet on a board. */
export function getPlacementId(boardId, magnetId) {
  return createNameUuid(magnetId, boardId);
}
