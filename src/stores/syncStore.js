import { create } from "zustand";

/** The status of the sync service. */
export const useSyncStore = create(() => ({ state: "ready", isRunning: false, pendingCount: 0 }));

/** Fills the store from the sync service and keeps it current until the result is called. */
export function connectSyncStore(sync) {
  useSyncStore.setState(sync.getStatus(), true);
  return sync.subscribe((status) => useSyncStore.setState(status, true));
}
