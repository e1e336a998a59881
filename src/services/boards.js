import { v4 as createUuid } from "uuid";
import { getPlacementId } from "@/domain/placementId";
import { backgroundSchema, boardNameSchema, parseInput, transformSchema } from "@/domain/schemas";
import { findLiveRecords, listLiveRecords } from "@/repositories/records";
import { requireFreeSlots } from "./requireFreeSlots";

const DEFAULT_BACKGROUND = { backgroundType: "builtin", backgroundRef: "steel" };

export function createBoardService({ collection, settings }) {
  function createBoard(name, background = DEFAULT_BACKGROUND) {
    return collection.commitChanges(async ({ connection, nowMs, saveRecords }) => {
      await requireFreeSlots(connection, "board", settings.getSettings());
      const boards = await listLiveRecords(connection, "board");
      const [board] = await saveRecords("board", [
        {
          id: createUuid(),
          name: parseInput(boardNameSchema, name),
          ...parseInput(backgroundSchema, background),
          sortIndex: Math.max(-1, ...boards.map(({ sortIndex }) => sortIndex)) + 1,
          createdAt: new Date(nowMs).toISOString(),
        },
      ]);
      return board;
    });
  }

  function renameBoard(boardId, name) {
    return collection.commitChanges(async ({ getLiveRecord, saveRecords }) => {
      const board = await getLiveRecord("board", boardId);
      await saveRecords("board", [{ ...board, name: parseInput(boardNameSchema, name) }]);
    });
  }

  function deleteBoard(boardId) {
    return collection.commitChanges(async ({ connection, deleteRecords }) => {
      const placements = await findLiveRecords(connection, "placement", "boardId", [boardId]);
      await deleteRecords("placement", placements);
      await deleteRecords("board", await findLiveRecords(connection, "board", "id", [boardId]));
    });
  }

  /** Adds or moves magnets. A transform is `{ magnetId, x, y, scale, rotation, z }`. */
  function savePlacements(boardId, transforms) {
    return collection.commitChanges(async ({ connection, getLiveRecord, saveRecords }) => {
      await getLiveRecord("board", boardId);
      const magnetIds = transforms.map(({ magnetId }) => magnetId);
      const magnets = await findLiveRecords(connection, "magnet", "id", magnetIds);
      const liveMagnetIds = new Set(magnets.map(({ id }) => id));
      const placements = transforms
        .filter(({ magnetId }) => liveMagnetIds.has(magnetId))
        .map(({ magnetId, ...transform }) => ({
          id: getPlacementId(boardId, magnetId),
          boardId,
          magnetId,
          ...parseInput(transformSchema, transform),
        }));
      return saveRecords("placement", placements);
    });
  }

  function removePlacements(boardId, magnetIds) {
    return collection.commitChanges(async ({ connection, deleteRecords }) => {
      const ids = magnetIds.map((magnetId) => getPlacementId(boardId, magnetId));
      await deleteRecords("placement", await findLiveRecords(connection, "placement", "id", ids));
    });
  }

  return { createBoard, renameBoard, deleteBoard, savePlacements, removePlacements };
}
