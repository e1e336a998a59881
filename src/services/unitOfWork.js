import difference from "lodash/difference";
import keyBy from "lodash/keyBy";
import { AppError } from "@/domain/AppError";
import { getAssetNames } from "@/domain/assetNames";
import { getNextUpdatedAt } from "@/domain/dates";
import { upsertHitMasks } from "@/repositories/hitMasks";
import { enqueueChanges } from "@/repositories/outbox";
import { findLiveRecords, findRecords, upsertRecords } from "@/repositories/records";
import { findCloudTombstones } from "@/repositories/tombstones";

/** The writes of one transaction, with a log of what they changed. */
export function createUnitOfWork({ connection, deviceId, nowMs }) {
  const changes = { magnet: [], board: [], placement: [], hitMask: [] };
  const replacedAssetNames = new Set();

  /** Writes `records` exactly as given, in place of `previousRecords`, and queues nothing. */
  async function replaceRecords(entity, records, previousRecords) {
    await upsertRecords(connection, entity, records);
    changes[entity] = changes[entity].concat(records);
    difference(previousRecords.flatMap(getAssetNames), records.flatMap(getAssetNames)).forEach(
      (name) => replacedAssetNames.add(name),
    );
  }

  async function writeLocalEdit(entity, op, editedRecords) {
    const ids = editedRecords.map((record) => record.id);
    const previousRecords = await findRecords(connection, entity, "id", ids);
    const cloudTombstones = await findCloudTombstones(connection, ids);
    const previousById = keyBy([...cloudTombstones, ...previousRecords], "id");
    const records = editedRecords.map((record) => ({
      ...record,
      updatedAt: getNextUpdatedAt(previousById[record.id]?.updatedAt, nowMs),
      deviceId,
      syncState: "pending",
      deleted: op === "delete",
    }));
    const addedAssetNames = difference(
      records.flatMap(getAssetNames),
      previousRecords.flatMap(getAssetNames),
    );
    await replaceRecords(entity, records, previousRecords);
    await enqueueChanges(connection, "asset", "upsert", addedAssetNames);
    await enqueueChanges(connection, entity, op, ids);
    return records;
  }

  async function getLiveRecord(entity, id) {
    const [record] = await findLiveRecords(connection, entity, "id", [id]);
    if (!record) {
      throw new AppError(`${entity}NotFound`, `No live ${entity} has the id ${id}`);
    }
    return record;
  }

  async function saveHitMasks(hitMasks) {
    await upsertHitMasks(connection, hitMasks);
    changes.hitMask = changes.hitMask.concat(hitMasks);
  }

  return {
    connection,
    nowMs,
    changes,
    replacedAssetNames,
    getLiveRecord,
    replaceRecords,
    saveHitMasks,
    saveRecords: (entity, records) => writeLocalEdit(entity, "upsert", records),
    deleteRecords: (entity, records) => writeLocalEdit(entity, "delete", records),
  };
}
