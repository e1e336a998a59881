import groupBy from "lodash/groupBy";
import partition from "lodash/partition";
import { getAssetNames } from "@/domain/assetNames";
import { isEntryDue } from "@/domain/sync/backoff";
import { encodeRecord } from "@/domain/sync/cloudContent";
import { getImageKey, getRecordKey } from "@/domain/sync/cloudKeys";
import { createListing } from "@/domain/sync/cloudListing";
import { getCloudState } from "@/domain/sync/merge";
import { clearLastErrors, listOutbox, saveFailedAttempt } from "@/repositories/outbox";
import { findRecords } from "@/repositories/records";
import { setSyncState } from "@/repositories/versions";
import { requireLinkedAccount } from "./accountLink";
import { reconcileOutbox } from "./reconcileOutbox";
import { runTransfers } from "./transfers";

// The second pass uploads the records whose images the first pass uploaded.
const PASS_COUNT = 2;

export async function listDueEntries({ database, getTime, ignoresBackoff }) {
  const entries = await database.runQuery(listOutbox);
  return entries.filter((entry) => ignoresBackoff || isEntryDue(entry, getTime()));
}

export function markFailed({ database, getTime }, entries, errorCode) {
  const entryIds = entries.map(({ id }) => id);
  return database.runTransaction(async (connection) => {
    const failedItems = await saveFailedAttempt(connection, entryIds, errorCode, getTime());
    const failedRecords = failedItems.filter(({ entity }) => entity !== "asset");
    await setSyncState(connection, failedRecords, "error");
  });
}

// An image that this device lacks does not hold a record back, because it cannot supply it.
async function isAwaitingImages({ assetStore }, listing, record) {
  const names = getAssetNames(record).filter((name) => !listing.imageFiles.get(name)?.isUploaded);
  return (await Promise.all(names.map((name) => assetStore.hasFile(name)))).includes(true);
}

async function prepareImage({ assetStore }, listing, { entityId: assetName }) {
  if (listing.imageFiles.has(assetName)) {
    return null;
  }
  return { key: getImageKey(assetName), bytes: await assetStore.readBytes(assetName) };
}

async function prepareRecord(run, listing, { entity, entityId }) {
  const [record] = await run.database.runQuery((connection) =>
    findRecords(connection, entity, "id", [entityId]),
  );
  const cloudState = getCloudState(listing, { ...record, entity }, run.rejectedKeys);
  if (cloudState !== "absent" || (await isAwaitingImages(run, listing, record))) {
    return null;
  }
  return { key: getRecordKey(entity, record), bytes: encodeRecord(record) };
}

/** Uploads each entry that `prepareFile` returns a file for, and defers the others. */
async function uploadEntries(run, listing, entries, prepareFile) {
  const deferredEntries = [];
  let uploadCount = 0;
  const failures = await runTransfers(run, entries, async (entry) => {
    const file = await prepareFile(run, listing, entry);
    if (file) {
      await run.cloudStore.put(file.key, file.bytes);
      uploadCount += 1;
    } else {
      deferredEntries.push(entry);
    }
  });
  const entryIds = entries.map(({ id }) => id);
  await run.database.runQuery((connection) => clearLastErrors(connection, entryIds));
  for (const [errorCode, group] of Object.entries(groupBy(failures, "errorCode"))) {
    const failedEntries = group.map(({ item }) => item);
    await markFailed(run, failedEntries, errorCode);
  }
  return { uploadCount, deferredEntries };
}

/** Uploads the outbox, confirms the uploads with a new listing, and returns the latest listing. */
export async function pushOutbox(run, initialListing) {
  let listing = initialListing;
  await reconcileOutbox(run, listing);
  let entries = await listDueEntries(run);

  for (let passIndex = 0; passIndex < PASS_COUNT && entries.length > 0; passIndex += 1) {
    await requireLinkedAccount(run);
    const [imageEntries, recordEntries] = partition(entries, { entity: "asset" });
    const recordResult = await uploadEntries(run, listing, recordEntries, prepareRecord);
    const imageResult = await uploadEntries(run, listing, imageEntries, prepareImage);
    if (recordResult.uploadCount + imageResult.uploadCount === 0) {
      break;
    }
    listing = createListing(await run.cloudStore.list());
    await reconcileOutbox(run, listing);
    entries = recordResult.deferredEntries;
  }
  return listing;
}
