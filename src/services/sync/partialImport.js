import { deleteMetadata, getMetadata, setMetadata } from "@/repositories/metadata";
import { clearOutbox } from "@/repositories/outbox";
import { clearRecords, findRecords, TABLE_NAMES } from "@/repositories/records";
import { listVersions } from "@/repositories/versions";

// Holds an account id while every local record is a copy that an unfinished import made from that
// account during onboarding.
const PARTIAL_IMPORT_KEY = "partialImport";

/** Discards the copies from any other account first, because sync would upload them to this one. */
export async function flagPartialImport(unitOfWork, accountId) {
  const { connection } = unitOfWork;
  if ((await getMetadata(connection, PARTIAL_IMPORT_KEY)) !== accountId) {
    await discardPartialImport(unitOfWork);
  }
  if ((await listVersions(connection)).length === 0) {
    await setMetadata(connection, PARTIAL_IMPORT_KEY, accountId);
  }
}

export function clearPartialImportFlag(connection) {
  return deleteMetadata(connection, PARTIAL_IMPORT_KEY);
}

/** Removes what an unfinished import copied. It leaves no tombstones, so the cloud keeps it all. */
export async function discardPartialImport({ connection, replaceRecords }) {
  if ((await getMetadata(connection, PARTIAL_IMPORT_KEY)) === null) {
    return;
  }
  for (const entity of Object.keys(TABLE_NAMES)) {
    const records = await findRecords(connection, entity, "deleted", [0]);
    const removedRecords = records.map((record) => ({ ...record, deleted: true }));
    // Going through the unit of work updates its subscribers and releases the image files.
    await replaceRecords(entity, removedRecords, records);
    await clearRecords(connection, entity);
  }
  await clearOutbox(connection);
  await clearPartialImportFlag(connection);
}
