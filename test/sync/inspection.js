import { TABLE_NAMES } from "@/repositories/records";

export async function findCloudKeys(cloud, keyPart = "") {
  return (await cloud.exportSnapshot()).map(([key]) => key).filter((key) => key.includes(keyPart));
}

export function getCalledKeys({ cloudCalls }, methodName) {
  return cloudCalls.filter((call) => call.methodName === methodName).map(({ key }) => key);
}

export async function getMagnetNames({ queryRows }) {
  const rows = await queryRows("SELECT name FROM magnets WHERE deleted = 0 ORDER BY name");
  return rows.map(({ name }) => name);
}

/** Returns the live rows of each table, in a form that is equal on devices that are in sync. */
export async function readCollection({ queryRows }) {
  const collection = {};
  for (const tableName of Object.values(TABLE_NAMES)) {
    const rows = await queryRows(`SELECT * FROM ${tableName} WHERE deleted = 0 ORDER BY id`);
    collection[tableName] = rows.map(({ syncState, ...row }) => row);
  }
  return collection;
}
