import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useAppStateListener } from "@/hooks/useAppStateListener";
import { connectSyncStore } from "@/stores/syncStore";

export function useSyncScheduler() {
  const { sync } = useServices();

  useEffect(() => connectSyncStore(sync), [sync]);
  useEffect(() => sync.startScheduler(), [sync]);

  useAppStateListener((isActive) => {
    if (isActive) {
      sync.requestSync();
    }
  });
}
