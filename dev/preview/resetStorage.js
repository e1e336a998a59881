import { deleteDatabaseAsync } from "expo-sqlite";
import { clear as clearAssets } from "idb-keyval";
import { DATABASE_NAME } from "@/adapters/database";

/** Returns the preview to a fresh installation. */
export async function resetStorage({ openDatabase, settingsStorage }) {
  const connection = await openDatabase();
  await connection.closeAsync();
  await Promise.all([deleteDatabaseAsync(DATABASE_NAME), settingsStorage.clear(), clearAssets()]);
}
