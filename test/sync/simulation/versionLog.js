import orderBy from "lodash/orderBy";
import { getAssetNames } from "@/domain/assetNames";
import { TABLE_NAMES } from "@/repositories/records";

/** Logs every version that any of `devices` writes, as a reference that is independent of sync. */
export function createVersionLog(devices) {
  const versionsById = new Map();

  async function logVersion({ adapters }, tableName, record) {
    const fileNames = await adapters.assetStore.listNames();
    const absentImageNames = getAssetNames(record).filter((name) => !fileNames.includes(name));
    const versions = [
      ...(versionsById.get(record.id) ?? []),
      { ...record, tableName, absentImageNames },
    ];
    const order = ["desc", "desc", "asc"];
    versionsById.set(record.id, orderBy(versions, ["updatedAt", "deviceId", "deleted"], order));
  }

  for (const device of devices) {
    device.collection.subscribe((changes) => {
      for (const [entity, tableName] of Object.entries(TABLE_NAMES)) {
        const localEdits = changes[entity].filter(({ syncState }) => syncState === "pending");
        localEdits.forEach((record) => logVersion(device, tableName, record));
      }
    });
  }

  async function isHeldByAnyDevice({ tableName, id, updatedAt }) {
    const sql = `SELECT 1 FROM ${tableName} WHERE id = ? AND updatedAt = ? AND deleted = 1`;
    const rows = await Promise.all(devices.map(({ queryRows }) => queryRows(sql, [id, updatedAt])));
    return rows.flat().length > 0;
  }

  return {
    /** Returns the versions of each record, the winner first. */
    listHistories: () => [...versionsById.values()],

    /** A wipe erases the last record of a deletion whose local tombstones were all purged. */
    async markErasedDeletions() {
      const tombstones = [...versionsById.values()].flat().filter(({ deleted }) => deleted);
      for (const tombstone of tombstones) {
        tombstone.isErased ||= !(await isHeldByAnyDevice(tombstone));
      }
    },
  };
}
