import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useSyncScheduler } from "./sync/useSyncScheduler";
import { usePurchaseWatcher } from "./upgrade/usePurchaseWatcher";

/** Starts the work that runs for as long as the app does, whichever screen is open. */
export function useBackgroundTasks() {
  const { assets, derivatives } = useServices();
  usePurchaseWatcher();
  useSyncScheduler();

  useEffect(() => {
    // Both run again at the next launch, so a failure needs no message.
    Promise.allSettled([assets.removeOrphans(), derivatives.generateMissing()]);
  }, [assets, derivatives]);
}
