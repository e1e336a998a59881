import noop from "lodash/noop";
import pLimit from "p-limit";
import { AppError } from "@/domain/AppError";
import { MIGRATIONS } from "./migrations";

const SQLITE_FULL_MESSAGE = "database or disk is full";

async function runInTransaction(connection, operation) {
  await connection.execAsync("BEGIN");
  try {
    const result = await operation(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite may have rolled back already; that must not hide `error`.
    await connection.execAsync("ROLLBACK").catch(noop);
    if (error.message.includes(SQLITE_FULL_MESSAGE)) {
      throw new AppError("storageFull", error.message, { cause: error });
    }
    throw error;
  }
}

async function applyMigrations(connection) {
  const [{ user_version: version }] = await connection.getAllAsync("PRAGMA user_version");
  if (version > MIGRATIONS.length) {
    throw new AppError(
      "databaseTooNew",
      `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`);
  }
}

/**
 * Migrates `connection` and puts it behind a queue, so that no query joins another caller's
 * transaction. `connection` has expo-sqlite's `execAsync`, `runAsync` and `getAllAsync`.
 */
export async function createDatabase(connection) {
  await runInTransaction(connection, applyMigrations);
  const enqueueTask = pLimit(1);
  return {
    runQuery: (operation) => enqueueTask(() => operation(connection)),
    runTransaction: (operation) => enqueueTask(() => runInTransaction(connection, operation)),
  };
}
