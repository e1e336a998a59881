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

export async function dequeueChanges(connection, entity, entityIds) {
  await connection.runAsync(
    "DELETE FROM outbox WHERE entity = ? AND entityId IN (SELECT value FROM json_each(?))",
    [entity, JSON.stringify(entityIds)],
  );
}

export async function clearOutbox(connection) {
  await connection.runAsync("DELETE FROM outbox");
}

/** Entries that have failed come last, so that they cannot keep the others waiting. */
export function listOutbox(connection) {
  return connection.getAllAsync("SELECT * FROM outbox ORDER BY attempts, id");
}

export async function clearLastErrors(connection, entryIds) {
  await connection.runAsync(
    "UPDATE outbox SET lastError = NULL WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(entryIds)],
  );
}

/** Counts a failed attempt. Returns the records of those entries that no edit has replaced. */
export function saveFailedAttempt(connection, entryIds, errorCode, nowMs) {
  return connection.getAllAsync(
    `UPDATE outbox SET attempts = attempts + 1, lastError = ?, lastAttemptMs = ?
     WHERE id IN (SELECT value FROM json_each(?)) RETURNING entity, entityId AS id`,
    [errorCode, nowMs, JSON.stringify(entryIds)],
  );
}

/** Returns `{ pendingCount, lastError }`, where `lastError` is that of the latest failed attempt. */
export async function summarizeOutbox(connection) {
  const [summary] = await connection.getAllAsync(
    `SELECT count(*) AS pendingCount, (
       SELECT lastError FROM outbox WHERE lastError IS NOT NULL ORDER BY lastAttemptMs DESC
     ) AS lastError FROM outbox`,
  );
  return summary;
}
