import { TABLE_NAMES } from "./records";

/** Stores the `id` and `updatedAt` of cloud tombstones that have no local row. */
export async function upsertCloudTombstones(connection, tombstones) {
  await connection.runAsync(
    `INSERT INTO cloudTombstones (id, updatedAt)
     SELECT value ->> 'id', value ->> 'updatedAt' FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET updatedAt = max(updatedAt, excluded.updatedAt)`,
    [JSON.stringify(tombstones, ["id", "updatedAt"])],
  );
}

export function findCloudTombstones(connection, ids) {
  return connection.getAllAsync(
    "SELECT id, updatedAt FROM cloudTombstones WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
}

/** Removes the tombstones that precede the timestamp `cutoff`, unless they await their upload. */
export async function purgeTombstones(connection, cutoff) {
  for (const tableName of Object.values(TABLE_NAMES)) {
    await connection.runAsync(
      `DELETE FROM ${tableName} WHERE deleted = 1 AND syncState = 'synced' AND updatedAt < ?`,
      [cutoff],
    );
  }
  await connection.runAsync("DELETE FROM cloudTombstones WHERE updatedAt < ?", [cutoff]);
}
