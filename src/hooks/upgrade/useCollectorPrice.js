import { useCallback, useEffect, useState } from "react";
import { useServices } from "@/contexts/ServicesContext";

/** The store's price. `priceStatus` is "loading", "success", "offline" or "failed". */
export function useCollectorPrice() {
  const { purchases } = useServices();
  const [result, setResult] = useState({ status: "loading" });
  const reloadPrice = useCallback(() => setResult({ status: "loading" }), []);

  useEffect(() => {
    let isLatestRequest = true;
    if (result.status === "loading") {
      purchases.fetchPrice().then((nextResult) => isLatestRequest && setResult(nextResult));
    }
    return () => {
      isLatestRequest = false;
    };
  }, [purchases, result]);

  useEffect(
    () =>
      purchases.addNetworkListener((isOnline) => {
        // The first event can repeat the current state, which must not disable Buy.
        const wasOnline = result.status !== "offline";
        if (isOnline !== wasOnline) {
          reloadPrice();
        }
      }),
    [purchases, reloadPrice, result],
  );

  return { priceStatus: result.status, price: result.price, reloadPrice };
}
