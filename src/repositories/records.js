import chunk from "lodash/chunk";
import difference from "lodash/difference";

// Keeps a statement below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

const SYNC_COLUMNS = ["id", "updatedAt", "deviceId", "syncState", "deleted"];
const CROP_COLUMNS = ["cropQuad", "cropOptions"];
const DETAIL_COLUMNS = ["name", "place", "purchaseDate", "price", "currency", "story"];
const IMAGE_COLUMNS = ["cutoutPath", "originalPath", "aspectRatio", ...CROP_COLUMNS];

export const TABLE_NAMES = { magnet: "magnets", board: "boards", placement: "placements" };
const COLUMNS = {
  magnet: [...SYNC_COLUMNS, ...DETAIL_COLUMNS, ...IMAGE_COLUMNS, "createdAt"],
  board: [...SYNC_COLUMNS, "name", "backgroundType", "backgroundRef", "sortIndex", "createdAt"],
  placement: [...SYNC_COLUMNS, "boardId", "magnetId", "x", "y", "scale", "rotation", "z"],
};

function parseRow(row) {
  const record = { ...row, deleted: row.deleted === 1 };
  for (const column of CROP_COLUMNS) {
    if (column in row) {
      record[column] = JSON.parse(row[column]);
    }
  }
  return record;
}

function serializeColumn(record, column) {
  if (column === "deleted") {
    return Number(record.deleted);
  }
  return CROP_COLUMNS.includes(column) ? JSON.stringify(record[column]) : record[column];
}

/** Returns the records whose `column` is one of `values`, tombstones included. */
export async function findRecords(connection, entity, column, values) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM ${TABLE_NAMES[entity]} WHERE ${column} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
  return rows.map(parseRow);
}

export async function findLiveRecords(connection, entity, column, values) {
  const records = await findRecords(connection, entity, column, values);
  return records.filter((record) => !record.deleted);
}

/** Returns every live record. Omits the crop columns, which are large and only Re-crop reads. */
export async function listLiveRecords(connection, entity) {
  const columnList = difference(COLUMNS[entity], CROP_COLUMNS).join(", ");
  const rows = await connection.getAllAsync(
    `SELECT ${columnList} FROM ${TABLE_NAMES[entity]} WHERE deleted = 0 ORDER BY rowid`,
  );
  return rows.map(parseRow);
}

export async function countLiveRecords(connection, entity) {
  const [{ rowCount }] = await connection.getAllAsync(
    `SELECT count(*) AS rowCount FROM ${TABLE_NAMES[entity]} WHERE deleted = 0`,
  );
  return rowCount;
}

export async function upsertRecords(connection, entity, records) {
  const columns = COLUMNS[entity];
  const rowPlaceholder = `(${columns.map(() => "?").join(", ")})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(", ");
  for (const batch of chunk(records, ROWS_PER_STATEMENT)) {
    await connection.runAsync(
      `INSERT INTO ${TABLE_NAMES[entity]} (${columns.join(", ")})
       VALUES ${batch.map(() => rowPlaceholder).join(", ")}
       ON CONFLICT (id) DO UPDATE SET ${assignments}`,
      batch.flatMap((record) => columns.map((column) => serializeColumn(record, column))),
    );
  }
}

/** Removes every row of `entity` and leaves no tombstone. */
export async function clearRecords(connection, entity) {
  await connection.runAsync(`DELETE FROM ${TABLE_NAMES[entity]}`);
}
