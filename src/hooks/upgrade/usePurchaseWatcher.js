import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useAppStateListener } from "@/hooks/useAppStateListener";

/** Unlocks Collector for a purchase that completes at any time, even while the app is closed. */
export function usePurchaseWatcher() {
  const { purchases } = useServices();

  useEffect(() => purchases.watchPurchases(), [purchases]);
  useAppStateListener(purchases.setAppActive);
}
