import { create } from "zustand";

/** The status of the sync service. */
export const useSyncStore = create(() => ({ state: "ready", isRunning: false, pendingCount: 0 }));

/** Fills the store from the sync service and keeps it current until the result is called. */
export function connectSyncStore(sync) {
  useSyncStore.setState(sync.getStatus(), true);
  return sync.subscribe((status) => useSyncStore.setState(status, true));
}

/** True while sync waits for the user to approve the cloud account. */
export function selectIsPaused({ state }) {
  return state === "mergeRequired" || state === "accountChanged";
}

/** True while sync is switched on but cannot start without the user. */
export function selectIsBlocked(status) {
  return status.state === "noAccount" || selectIsPaused(status);
}
