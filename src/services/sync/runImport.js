import { AppError } from "@/domain/AppError";
import { createListing, hasCollection } from "@/domain/sync/cloudListing";
import { countLiveRecords } from "@/repositories/records";
import { getLinkedAccount, linkAccount } from "./accountLink";
import { clearPartialImportFlag, flagPartialImport } from "./partialImport";
import { pullCollection } from "./pull";
import { classifyError, requireAccount, requireNetwork } from "./transfers";

async function countCollection(connection) {
  return {
    magnetCount: await countLiveRecords(connection, "magnet"),
    boardCount: await countLiveRecords(connection, "board"),
  };
}

/** Returns the code that ends the import unfinished, if any. Sync retries any other failure. */
function findBlockingError(errorCodes, { magnetCount, boardCount, report }) {
  if (errorCodes.includes("storageFull")) {
    return "storageFull";
  }
  if (magnetCount + boardCount > 0) {
    return null;
  }
  if (errorCodes.length > 0) {
    return errorCodes[0];
  }
  if (report.hasNewerFormat) {
    return "cloudFormatTooNew";
  }
  // Without a skipped file, each cloud record lost to a deletion made on this device.
  return report.skippedFileCount > 0 ? "cloudUnreadable" : "cloudEmpty";
}

async function finishImport(run, accountId) {
  // The link to another account stays, so that sync asks before it uploads to this one.
  if ((await getLinkedAccount(run)) === null) {
    await linkAccount(run, accountId);
  }
  await run.database.runQuery(clearPartialImportFlag);
  const lastSyncAt = new Date(run.getTime()).toISOString();
  await run.settings.updateSettings({ syncEnabled: true, lastSyncAt });
}

async function importCurrentAccount(run) {
  await requireNetwork(run);
  const accountId = requireAccount(await run.cloudStore.requestAccess());
  const listing = createListing(await run.cloudStore.list());
  if (!hasCollection(listing)) {
    throw new AppError("cloudEmpty", "The cloud holds no live magnet or board");
  }
  if (!run.settings.getSettings().onboardingCompleted) {
    await run.collection.commitChanges((unitOfWork) => flagPartialImport(unitOfWork, accountId));
  }

  // No key is skipped, so an import examines the files that sync has rejected once more.
  const { errorCodes, report } = await pullCollection(run, listing, new Set());
  const summary = { ...(await run.database.runQuery(countCollection)), report };
  const errorCode = findBlockingError(errorCodes, summary);
  if (errorCode) {
    throw new AppError(errorCode, `The pull ended with ${errorCode}`);
  }
  await finishImport(run, accountId);
  return summary;
}

/** Merges the cloud's collection into the local one. Returns `{ magnetCount, boardCount, report }`. */
export async function runImport(run) {
  try {
    return await importCurrentAccount(run);
  } catch (error) {
    throw new AppError(await classifyError(run, error), error.message, { cause: error });
  }
}
