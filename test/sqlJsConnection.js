import once from "lodash/once";
import initSqlJs from "sql.js";

const loadSqlJs = once(() => initSqlJs());

/** Real SQLite in memory, behind the part of expo-sqlite's interface that the app uses. */
export async function openSqlJsConnection(databaseBytes) {
  const { Database } = await loadSqlJs();
  const database = new Database(databaseBytes);

  async function getAllAsync(sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: getAllAsync,
    getAllAsync,
    serializeAsync: async () => database.export(),
    closeAsync: async () => database.close(),
  };
}
