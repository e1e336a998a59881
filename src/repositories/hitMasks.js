export function listHitMasks(connection) {
  return connection.getAllAsync("SELECT cutoutPath, hitMask FROM hitMasks");
}

export async function findCutoutsWithoutHitMask(connection, cutoutPaths) {
  const rows = await connection.getAllAsync(
    "SELECT DISTINCT value FROM json_each(?) WHERE value NOT IN (SELECT cutoutPath FROM hitMasks)",
    [JSON.stringify(cutoutPaths)],
  );
  return rows.map((row) => row.value);
}

export async function upsertHitMasks(connection, hitMasks) {
  await connection.runAsync(
    `INSERT OR REPLACE INTO hitMasks (cutoutPath, hitMask)
     SELECT value ->> 'cutoutPath', value ->> 'hitMask' FROM json_each(?)`,
    [JSON.stringify(hitMasks)],
  );
}

export async function deleteHitMasks(connection, cutoutPaths) {
  await connection.runAsync(
    "DELETE FROM hitMasks WHERE cutoutPath IN (SELECT value FROM json_each(?))",
    [JSON.stringify(cutoutPaths)],
  );
}
