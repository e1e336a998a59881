import difference from "lodash/difference";
import uniq from "lodash/uniq";
import { v4 as createUuid } from "uuid";
import { AppError } from "@/domain/AppError";
import { listEntries } from "@/domain/board/entries";
import { positionInFreeSpace } from "@/domain/board/freeSpace";
import { getPlacementId } from "@/domain/placementId";
import { backgroundSchema, boardNameSchema, parseInput, transformSchema } from "@/domain/schemas";
import { findLiveRecords, listLiveRecords } from "@/repositories/records";
import { requireFreeSlots } from "./requireFreeSlots";

const DEFAULT_BACKGROUND = { backgroundType: "builtin", backgroundRef: "steel" };

async function findMagnetsById(connection, magnetIds) {
  const magnets = await findLiveRecords(connection, "magnet", "id", magnetIds);
  return new Map(magnets.map((magnet) => [magnet.id, magnet]));
}

async function writePlacements({ connection, saveRecords }, boardId, transforms) {
  const magnetIds = transforms.map(({ magnetId }) => magnetId);
  const magnetsById = await findMagnetsById(connection, magnetIds);
  const placements = transforms
    .filter(({ magnetId }) => magnetsById.has(magnetId))
    .map(({ magnetId, ...transform }) => ({
      id: getPlacementId(boardId, magnetId),
      boardId,
      magnetId,
      ...parseInput(transformSchema, transform),
    }));
  return saveRecords("placement", placements);
}

async function deletePlacements({ connection, deleteRecords }, boardId, magnetIds) {
  const ids = magnetIds.map((magnetId) => getPlacementId(boardId, magnetId));
  await deleteRecords("placement", await findLiveRecords(connection, "placement", "id", ids));
}

export function createBoardService({ collection, settings }) {
  // Undo may restore a photo that a board has had, even after the unlock is lost.
  const replacedBackgroundRefs = new Set();

  function parseBackground(input) {
    const background = parseInput(backgroundSchema, input);
    const { backgroundType, backgroundRef } = background;
    const isNewPhoto = backgroundType === "photo" && !replacedBackgroundRefs.has(backgroundRef);
    if (isNewPhoto && !settings.getSettings().collectorUnlocked) {
      throw new AppError("photoBackground", `backgroundRef ${backgroundRef} requires Collector`);
    }
    return background;
  }

  function createBoard(name, background = DEFAULT_BACKGROUND) {
    return collection.commitChanges(async ({ connection, nowMs, saveRecords }) => {
      await requireFreeSlots(connection, "board", settings.getSettings());
      const boards = await listLiveRecords(connection, "board");
      const [board] = await saveRecords("board", [
        {
          id: createUuid(),
          name: parseInput(boardNameSchema, name),
          ...parseBackground(background),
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

  /** Puts each magnet that is not on the board yet in free space, and returns the new placements. */
  function addMagnets(boardId, magnetIds) {
    return collection.commitChanges(async (unitOfWork) => {
      const { connection } = unitOfWork;
      await unitOfWork.getLiveRecord("board", boardId);
      const placements = await findLiveRecords(connection, "placement", "boardId", [boardId]);
      const presentIds = placements.map(({ magnetId }) => magnetId);
      const magnetsById = await findMagnetsById(connection, [...presentIds, ...magnetIds]);
      const newMagnets = difference(uniq(magnetIds), presentIds)
        .map((magnetId) => magnetsById.get(magnetId))
        .filter(Boolean);
      const transforms = positionInFreeSpace(listEntries(placements, magnetsById), newMagnets);
      return writePlacements(unitOfWork, boardId, transforms);
    });
  }

  /**
   * Writes the given parts of an arrangement in one transaction, and returns the saved placements.
   * A transform is `{ magnetId, x, y, scale, rotation, z }`; that of a deleted magnet is ignored.
   */
  function saveArrangement(boardId, { transforms = [], removedMagnetIds = [], background }) {
    return collection.commitChanges(async (unitOfWork) => {
      const board = await unitOfWork.getLiveRecord("board", boardId);
      if (background) {
        replacedBackgroundRefs.add(board.backgroundRef);
        await unitOfWork.saveRecords("board", [{ ...board, ...parseBackground(background) }]);
      }
      if (removedMagnetIds.length > 0) {
        await deletePlacements(unitOfWork, boardId, removedMagnetIds);
      }
      return writePlacements(unitOfWork, boardId, transforms);
    });
  }

  return { createBoard, renameBoard, deleteBoard, addMagnets, saveArrangement };
}
