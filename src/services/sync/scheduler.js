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

function hasProgressed(previousStatus, { state, pendingCount }) {
  return state !== previousStatus.state || pendingCount < previousStatus.pendingCount;
}

/**
 * Syncs now, when the connection or the sync setting changes, shortly after an edit, and with
 * backoff while work remains. Returns a function that stops all of that.
 */
export function startScheduler({ collection, settings, networkMonitor }, sync) {
  let editTimer = null;
  let backoffTimer = null;
  let previousStatus = {};
  let attemptCount = 0;
  let wasAllowed = isSyncAllowed(settings.getSettings());

  function clearTimers() {
    clearTimeout(editTimer);
    clearTimeout(backoffTimer);
  }

  function startRun() {
    clearTimers();
    sync.requestSync();
  }

  function handleChanges(changes) {
    if (hasLocalEdit(changes)) {
      attemptCount = 0;
      clearTimers();
      editTimer = setTimeout(startRun, CHANGE_DEBOUNCE_MS);
      sync.refreshPendingCount();
    }
  }

  function handleSettings(nextSettings) {
    if (isSyncAllowed(nextSettings) !== wasAllowed) {
      wasAllowed = !wasAllowed;
      startRun();
    }
  }

  function handleRunEnd(status) {
    attemptCount = hasProgressed(previousStatus, status) ? 1 : attemptCount + 1;
    previousStatus = status;
    clearTimeout(backoffTimer);
    if (needsAnotherRun(status)) {
      backoffTimer = setTimeout(startRun, getBackoffMs(attemptCount));
    }
  }

  const subscriptions = [
    collection.subscribe(handleChanges),
    settings.subscribe(handleSettings),
    networkMonitor.addListener(startRun),
    sync.subscribeToRunEnd(handleRunEnd),
  ];
  startRun();

  return function stopScheduler() {
    clearTimers();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
