export async function getMetadata(connection, key) {
  const [row] = await connection.getAllAsync("SELECT value FROM metadata WHERE key = ?", [key]);
  return row?.value ?? null;
}
