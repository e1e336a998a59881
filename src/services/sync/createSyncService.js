import pLimit from "p-limit";
import { createEmitter } from "@/utils/emitter";
import { linkAccount } from "./accountLink";
import { createRun } from "./createRun";
import { discardPartialImport } from "./partialImport";
import { runImport } from "./runImport";
import { runSync } from "./runSync";
import { isSyncAllowed, startScheduler } from "./scheduler";
import { createStatusTracker } from "./status";
import { requireAccount } from "./transfers";

/** Sync and Import. They share one queue, so only one run touches the cloud at a time. */
export function createSyncService(dependencies) {
  const { collection, settings, cloudStore, networkMonitor } = dependencies;
  const { getStatus, updateStatus, refreshPendingCount, subscribe } =
    createStatusTracker(dependencies);
  const runEndEmitter = createEmitter();
  const enqueueTask = pLimit(1);
  // Shared by the running sync and those that wait in the queue.
  let syncController = new AbortController();
  let waitingSync = null;

  async function executeSync(options) {
    let outcome = { state: "off" };
    if (isSyncAllowed(settings.getSettings())) {
      updateStatus({ isRunning: true });
      outcome = await createRun(dependencies, options)
        .then(runSync)
        .catch((error) => ({ state: "error", errorCode: error.code }));
    }
    await refreshPendingCount();
    updateStatus({ outcome, isRunning: false });
    runEndEmitter.emit(getStatus());
    return getStatus();
  }

  /** Resolves to the status after a run. The requests made during a run share the next one. */
  function requestSync() {
    const { signal } = syncController;
    waitingSync ??= enqueueTask(() => {
      waitingSync = null;
      return executeSync({ signal });
    });
    return waitingSync;
  }

  function retrySync() {
    return enqueueTask(executeSync, { signal: syncController.signal, ignoresBackoff: true });
  }

  function abortRequestedSyncs() {
    syncController.abort();
    syncController = new AbortController();
    waitingSync = null;
  }

  /** Call only from a tap, because it can show the platform's consent prompt. */
  async function enableSync() {
    if (await networkMonitor.isOnline()) {
      requireAccount(await cloudStore.requestAccess());
    }
    await settings.updateSettings({ syncEnabled: true });
    resumeSync();
  }

  async function disableSync() {
    await settings.updateSettings({ syncEnabled: false });
    abortRequestedSyncs();
  }

  /** Agrees to merge with the `accountId` of a "mergeRequired" or "accountChanged" status. */
  async function approveAccount(accountId) {
    await linkAccount(dependencies, accountId);
    resumeSync();
  }

  function resumeSync() {
    updateStatus({ outcome: { state: "ready" } });
    requestSync();
  }

  /** Call only from a tap. `onProgress` receives `{ phase, completedCount, totalCount }`. */
  function importCollection({ signal = new AbortController().signal, onProgress } = {}) {
    abortRequestedSyncs();
    const summary = enqueueTask(() =>
      createRun(dependencies, { signal, onProgress }).then(runImport),
    );
    requestSync();
    return summary;
  }

  /** Completes onboarding with an empty library, and leaves the cloud as it is. */
  async function startFresh() {
    await enqueueTask(collection.commitChanges, discardPartialImport);
    await settings.updateSettings({ onboardingCompleted: true });
  }

  return {
    getStatus,
    subscribe,
    requestSync,
    retrySync,
    enableSync,
    disableSync,
    approveAccount,
    importCollection,
    startFresh,
    startScheduler: () =>
      startScheduler(dependencies, {
        requestSync,
        refreshPendingCount,
        subscribeToRunEnd: runEndEmitter.subscribe,
      }),
  };
}
