import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useState } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useSettingsStore } from "@/stores/settingsStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";

/**
 * The Upgrade screen's state. `runAction` takes "buy" or "restore", and `outcome` is its result.
 * `unlockKind` is null on the free tier, and otherwise "purchased", "restored" or "owned".
 */
export function useUpgrade() {
  const { purchases } = useServices();
  const isUnlocked = useSettingsStore((settings) => settings.collectorUnlocked);
  const [wasUnlockedOnOpen] = useState(isUnlocked);
  const [action, setAction] = useState(null);
  const [outcome, setOutcome] = useState(purchases.hasPendingPurchase() ? "pending" : null);

  const [runAction, isRunning] = useAsyncAction(async (nextAction) => {
    setAction(nextAction);
    setOutcome(null);
    const sendRequest = nextAction === "buy" ? purchases.buyCollector : purchases.restoreCollector;
    setOutcome(await sendRequest());
  });
  const runningAction = isRunning ? action : null;

  useEffect(() => {
    if (isUnlocked && !wasUnlockedOnOpen) {
      notificationAsync(NotificationFeedbackType.Success);
    }
  }, [isUnlocked, wasUnlockedOnOpen]);

  function getUnlockKind() {
    if (wasUnlockedOnOpen) {
      return "owned";
    }
    // The unlock is saved a moment before the action returns its outcome.
    return runningAction === "restore" || outcome === "restored" ? "restored" : "purchased";
  }

  return { unlockKind: isUnlocked ? getUnlockKind() : null, runningAction, outcome, runAction };
}
