/** Returns those of `assetNames` that no live record references. */
export async function findUnreferencedAssets(connection, assetNames) {
  const rows = await connection.getAllAsync(
    `SELECT DISTINCT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM magnets WHERE deleted = 0 AND cutoutPath = value)
       AND NOT EXISTS (SELECT 1 FROM magnets WHERE deleted = 0 AND originalPath = value)
       AND NOT EXISTS (SELECT 1 FROM boards WHERE deleted = 0 AND backgroundRef = value)`,
    [JSON.stringify(assetNames)],
  );
  return rows.map((row) => row.value);
}

/**
 * Returns `{ kind, assetName, id, name, deviceId }` for each image of each live record. The kinds
 * come in the order "background", "cutout", "original", so that visible images are first.
 */
export function listAssetReferences(connection) {
  return connection.getAllAsync(
    `SELECT 'background' AS kind, backgroundRef AS assetName, id, name, deviceId FROM boards
       WHERE deleted = 0 AND backgroundType = 'photo'
     UNION ALL SELECT 'cutout', cutoutPath, id, name, deviceId FROM magnets WHERE deleted = 0
     UNION ALL SELECT 'original', originalPath, id, name, deviceId FROM magnets WHERE deleted = 0
     ORDER BY kind`,
  );
}
