export async function listRejectedKeys(connection) {
  const rows = await connection.getAllAsync("SELECT key FROM rejectedCloudFiles");
  return rows.map(({ key }) => key);
}

export async function replaceRejectedKeys(connection, keys) {
  await connection.runAsync("DELETE FROM rejectedCloudFiles");
  await connection.runAsync("INSERT INTO rejectedCloudFiles SELECT value FROM json_each(?)", [
    JSON.stringify(keys),
  ]);
}

/** Ends the retention period of every cloud image that is not among `unreferencedNames`. */
export async function pruneUnreferencedImages(connection, unreferencedNames) {
  await connection.runAsync(
    "DELETE FROM unreferencedCloudImages WHERE assetName NOT IN (SELECT value FROM json_each(?))",
    [JSON.stringify(unreferencedNames)],
  );
}

/** Starts the retention period of those of `assetNames` that have none. */
export async function insertUnreferencedImages(connection, assetNames, nowMs) {
  await connection.runAsync(
    "INSERT OR IGNORE INTO unreferencedCloudImages SELECT value, ? FROM json_each(?)",
    [nowMs, JSON.stringify(assetNames)],
  );
}

/** Returns the images unreferenced since `cutoffMs`, once: one that is uploaded again starts anew. */
export async function takeExpiredImages(connection, cutoffMs) {
  const rows = await connection.getAllAsync(
    "DELETE FROM unreferencedCloudImages WHERE sinceMs <= ? RETURNING assetName",
    [cutoffMs],
  );
  return rows.map(({ assetName }) => assetName);
}
