import groupBy from "lodash/groupBy";
import { TABLE_NAMES } from "./records";

/** Returns the entity and the sync columns of every record, tombstones included. */
export function listVersions(connection) {
  const selects = Object.entries(TABLE_NAMES).map(
    ([entity, tableName]) =>
      `SELECT '${entity}' AS entity, id, updatedAt, deviceId, deleted, syncState FROM ${tableName}`,
  );
  return connection.getAllAsync(selects.join(" UNION ALL "));
}

export async function setSyncState(connection, versions, syncState) {
  for (const [entity, entityVersions] of Object.entries(groupBy(versions, "entity"))) {
    await connection.runAsync(
      `UPDATE ${TABLE_NAMES[entity]} SET syncState = ? WHERE id IN (SELECT value FROM json_each(?))`,
      [syncState, JSON.stringify(entityVersions.map(({ id }) => id))],
    );
  }
}

/** Returns the ids of the live placements whose magnet or board is a tombstone. */
export async function listOrphanedPlacementIds(connection) {
  const rows = await connection.getAllAsync(
    `SELECT id FROM placements WHERE deleted = 0
       AND (magnetId IN (SELECT id FROM magnets WHERE deleted = 1)
         OR boardId IN (SELECT id FROM boards WHERE deleted = 1))`,
  );
  return rows.map(({ id }) => id);
}
