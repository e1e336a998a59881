/**
 * Queues `op` for each of `entityIds`. A record has one entry at most. A later change replaces it
 * under a new `id`, which tells a running upload that the record has changed since it was read.
 */
export async function enqueueChanges(connection, entity, op, entityIds) {
  await connection.runAsync(
    "INSERT OR REPLACE INTO outbox (entity, op, entityId) SELECT ?, ?, value FROM json_each(?)",
    [entity, op, JSON.stringify(entityIds)],
  );
}

export async function dequeueAssets(connection, assetNames) {
  await connection.runAsync(
    "DELETE FROM outbox WHERE entity = 'asset' AND entityId IN (SELECT value FROM json_each(?))",
    [JSON.stringify(assetNames)],
  );
}
