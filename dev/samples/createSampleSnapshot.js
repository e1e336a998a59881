import { v5 as createNameUuid } from "uuid";
import { FREE_BOARD_LIMIT } from "@/constants/limits";
import { getPlacementId } from "@/domain/placementId";
import { encodeRecord } from "@/domain/sync/cloudContent";
import { getImageKey, getRecordKey } from "@/domain/sync/cloudKeys";
import { createSampleCollection } from "./createSampleCollection";
import { SAMPLE_MAGNETS } from "./sampleMagnets";

const VERSION = { updatedAt: "2026-06-01T12:00:00.000Z", deviceId: "0".repeat(16), deleted: false };

// The fake cloud is rebuilt at each launch, so random ids would duplicate an imported collection.
const getStableId = (name) => createNameUuid(name, createNameUuid.URL);

/** Returns stand-ins for the magnet and board services that write cloud files into `snapshot`. */
function createSnapshotWriter(snapshot, imagesByName) {
  let boardCount = 0;

  function addRecord(entity, fields) {
    const record = { ...fields, ...VERSION };
    snapshot.push([getRecordKey(entity, record), encodeRecord(record)]);
    return record;
  }

  function addImage(assetName, draftName) {
    snapshot.push([getImageKey(assetName), imagesByName.get(draftName)]);
    return assetName;
  }

  function addMagnet(draft, index) {
    const id = getStableId(draft.name);
    return addRecord("magnet", {
      ...draft,
      id,
      cutoutPath: addImage(`${id}.png`, draft.cutoutPath),
      originalPath: addImage(`${id}.jpg`, draft.originalPath),
      createdAt: new Date(Date.parse(VERSION.updatedAt) - index).toISOString(),
    });
  }

  function createBoard(name, background) {
    const fields = { name, ...background, sortIndex: boardCount, createdAt: VERSION.updatedAt };
    boardCount += 1;
    return addRecord("board", { id: getStableId(name), ...fields });
  }

  function saveArrangement(boardId, { transforms }) {
    for (const transform of transforms) {
      const id = getPlacementId(boardId, transform.magnetId);
      addRecord("placement", { id, boardId, ...transform });
    }
  }

  return {
    magnets: { createMagnets: (drafts) => drafts.map(addMagnet) },
    boards: { createBoard, saveArrangement },
  };
}

/** Returns the sample collection as the files of a fake cloud. */
export async function createSampleSnapshot() {
  const snapshot = [];
  const imagesByName = new Map();
  await createSampleCollection(
    createSnapshotWriter(snapshot, imagesByName),
    { writeBytes: (name, bytes) => imagesByName.set(name, bytes) },
    { magnetCount: SAMPLE_MAGNETS.length, boardCount: FREE_BOARD_LIMIT },
  );
  return snapshot;
}
