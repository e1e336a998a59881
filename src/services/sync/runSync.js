import { createListing, hasCollection } from "@/domain/sync/cloudListing";
import { summarizeOutbox } from "@/repositories/outbox";
import { getLinkedAccount, linkAccount } from "./accountLink";
import { collectGarbage } from "./collectGarbage";
import { pullCollection } from "./pull";
import { listDueEntries, markFailed, pushOutbox } from "./push";
import { classifyError, requireAccount, requireNetwork } from "./transfers";

const INTERRUPTION_STATES = {
  cancelled: "ready",
  cloudOffline: "offline",
  cloudNoAccount: "noAccount",
};

async function exchangeChanges(run, initialListing) {
  const { errorCodes, report } = await pullCollection(run, initialListing, run.rejectedKeys);
  const listing = await pushOutbox(run, initialListing);
  await collectGarbage(run, listing);

  const { lastError } = await run.database.runQuery(summarizeOutbox);
  const stalledEntry = listing.entries.find(({ uploadErrorCode }) => uploadErrorCode);
  const errorCode = stalledEntry?.uploadErrorCode ?? lastError ?? errorCodes[0];
  if (errorCode) {
    return { state: "error", errorCode, report };
  }
  await run.settings.updateSettings({ lastSyncAt: new Date(run.getTime()).toISOString() });
  return { state: "ready", report };
}

async function syncCurrentAccount(run) {
  await requireNetwork(run);
  const accountId = requireAccount(await run.cloudStore.getAccount());
  const linkedAccountId = await getLinkedAccount(run);
  if (linkedAccountId !== null && linkedAccountId !== accountId) {
    return { state: "accountChanged", accountId };
  }

  const listing = createListing(await run.cloudStore.list());
  if (linkedAccountId === null) {
    if (hasCollection(listing)) {
      return { state: "mergeRequired", accountId };
    }
    // A first listing can be empty by mistake, so the link waits until there is something to upload.
    const { pendingCount } = await run.database.runQuery(summarizeOutbox);
    if (pendingCount === 0) {
      return { state: "ready" };
    }
    await linkAccount(run, accountId);
  }
  return exchangeChanges(run, listing);
}

/** Pulls, merges and pushes once. Returns the outcome: `{ state, errorCode?, accountId?, report? }`. */
export async function runSync(run) {
  try {
    return await syncCurrentAccount(run);
  } catch (error) {
    const errorCode = await classifyError(run, error);
    if (errorCode in INTERRUPTION_STATES) {
      return { state: INTERRUPTION_STATES[errorCode] };
    }
    // A failed listing is a failed attempt for every entry that was waiting on it.
    await markFailed(run, await listDueEntries(run), errorCode);
    return { state: "error", errorCode };
  }
}
