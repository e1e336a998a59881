export async function getMetadata(connection, key) {
  const [row] = await connection.getAllAsync("SELECT value FROM metadata WHERE key = ?", [key]);
  return row?.value ?? null;
}

export async function setMetadata(connection, key, value) {
  await connection.runAsync("INSERT OR REPLACE INTO metadata VALUES (?, ?)", [key, value]);
}

export async function deleteMetadata(connection, key) {
  await connection.runAsync("DELETE FROM metadata WHERE key = ?", [key]);
}
