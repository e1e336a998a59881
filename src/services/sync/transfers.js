import attempt from "lodash/attempt";
import isError from "lodash/isError";
import pMap from "p-map";
import { TRANSFER_CONCURRENCY } from "@/constants/sync";
import { AppError } from "@/domain/AppError";

// These end a run, and count against no outbox entry.
const INTERRUPTION_CODES = ["cancelled", "cloudOffline", "cloudNoAccount"];
// After one of these, the remaining transfers of a group would spend data only to fail as well.
const STOP_CODES = [...INTERRUPTION_CODES, "storageFull", "cloudStorageFull"];

export async function requireNetwork({ networkMonitor }) {
  if (!(await networkMonitor.isOnline())) {
    throw new AppError("cloudOffline", "The device is offline");
  }
}

export function requireAccount(accountId) {
  if (accountId === null) {
    throw new AppError("cloudNoAccount", "The CloudStore returned no account");
  }
  return accountId;
}

/** Returns the code of `error`. Any failure while the device is offline is "cloudOffline". */
export async function classifyError({ networkMonitor, signal }, error) {
  if (signal.aborted) {
    return "cancelled";
  }
  if (!(await networkMonitor.isOnline())) {
    return "cloudOffline";
  }
  return error instanceof AppError ? error.code : "unknown";
}

/**
 * Calls `transferItem` for each of `items`, a few at a time, and returns the failures as
 * `{ item, errorCode }`. Rejects only for an interruption, and only once no call is in flight.
 */
export async function runTransfers(run, items, transferItem) {
  const failures = [];
  let isStopped = false;

  async function runTransfer(item) {
    if (isStopped || run.signal.aborted) {
      return;
    }
    try {
      await transferItem(item);
    } catch (error) {
      const errorCode = await classifyError(run, error);
      failures.push({ item, errorCode });
      isStopped ||= STOP_CODES.includes(errorCode);
    }
  }
  await pMap(items, runTransfer, { concurrency: TRANSFER_CONCURRENCY });

  const interruptionCode = run.signal.aborted
    ? "cancelled"
    : failures.find(({ errorCode }) => INTERRUPTION_CODES.includes(errorCode))?.errorCode;
  if (interruptionCode) {
    throw new AppError(interruptionCode, `The transfers were interrupted: ${interruptionCode}`);
  }
  return failures;
}

/** Returns `parseContent(file, bytes)`, or null after adding an invalid file to `rejectedKeys`. */
export async function downloadFile({ cloudStore, rejectedKeys }, file, maxBytes, parseContent) {
  const bytes = file.size > maxBytes ? null : await cloudStore.get(file.key);
  const content = bytes && bytes.length <= maxBytes ? attempt(parseContent, file, bytes) : null;
  if (content === null || isError(content)) {
    rejectedKeys.add(file.key);
    return null;
  }
  rejectedKeys.delete(file.key);
  return content;
}

/** Returns `transferItem` with a progress report after each call, whatever its outcome. */
export function trackProgress({ onProgress }, phase, totalCount, transferItem) {
  let completedCount = 0;
  return (item) =>
    transferItem(item).finally(() => {
      completedCount += 1;
      onProgress?.({ phase, completedCount, totalCount });
    });
}
