import { CHANGE_DEBOUNCE_MS } from "@/constants/sync";
import { getBackoffMs } from "@/domain/sync/backoff";

export function isSyncAllowed({ onboardingCompleted, syncEnabled }) {
  return onboardingCompleted && syncEnabled;
}

function hasLocalEdit({ magnet, board, placement }) {
  return [...magnet, ...board, ...placement].some(({ syncState }) => syncState === "pending");
}

// Pending entries after a successful run are uploads that iCloud has only queued so far.
function needsAnotherRun({ state, pendingCount }) {
  return state === "error" || (state === "ready" && pendingCount > 0);
}

/**
 * Syncs now, when the connection or the sync setting changes, shortly after an edit, and with
 * backoff while work remains. Returns a function that stops all of that.
 */
export function startScheduler({ collection, settings, networkMonitor }, sync) {
  let timer = null;
  let unfinishedRunCount = 0;
  let wasAllowed = isSyncAllowed(settings.getSettings());

  function syncNow() {
    clearTimeout(timer);
    timer = null;
    sync.requestSync();
  }

  function handleChanges(changes) {
    if (hasLocalEdit(changes)) {
      unfinishedRunCount = 0;
      clearTimeout(timer);
      timer = setTimeout(syncNow, CHANGE_DEBOUNCE_MS);
      sync.refreshPendingCount();
    }
  }

  function handleSettings(nextSettings) {
    if (isSyncAllowed(nextSettings) !== wasAllowed) {
      wasAllowed = !wasAllowed;
      syncNow();
    }
  }

  function handleRunEnd(status) {
    unfinishedRunCount = needsAnotherRun(status) ? unfinishedRunCount + 1 : 0;
    if (unfinishedRunCount > 0) {
      timer ??= setTimeout(syncNow, getBackoffMs(unfinishedRunCount));
    }
  }

  const subscriptions = [
    collection.subscribe(handleChanges),
    settings.subscribe(handleSettings),
    networkMonitor.addListener(syncNow),
    sync.subscribeToRunEnd(handleRunEnd),
  ];
  syncNow();

  return function stopScheduler() {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
