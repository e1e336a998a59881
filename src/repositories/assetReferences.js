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
