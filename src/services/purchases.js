import noop from "lodash/noop";
import { createPausableTimeout } from "@/utils/pausableTimeout";

export const STORE_TIMEOUT_MS = 30_000;

const EMPTY_RESTORE_OUTCOMES = {
  success: "nothingToRestore",
  pending: "pending",
  cancelled: "restoreCancelled",
  failed: "restoreFailed",
  offline: "offline",
};

/** Sells and restores Collector. No function rejects: a store error is one of the outcomes. */
export function createPurchaseService({ billing, networkMonitor, settings }) {
  const { applyTimeout, setPaused } = createPausableTimeout(STORE_TIMEOUT_MS);
  let isAwaitingApproval = false;

  /** Only the revocation of the stored receipt relocks; a missing purchase proves nothing. */
  async function saveUnlock(purchases) {
    const { collectorUnlocked, receiptId } = settings.getSettings();
    const getReceiptIds = (expectedState) =>
      purchases.filter(({ state }) => state === expectedState).map((entry) => entry.receiptId);
    const validIds = getReceiptIds("purchased");

    if (validIds.length > 0) {
      if (!collectorUnlocked || !validIds.includes(receiptId)) {
        await settings.updateSettings({ collectorUnlocked: true, receiptId: validIds[0] });
      }
    } else if (getReceiptIds("revoked").includes(receiptId)) {
      await settings.updateSettings({ collectorUnlocked: false, receiptId: null });
    }
  }

  async function applyPurchases(purchases) {
    isAwaitingApproval = purchases.some(({ state }) => state === "pending");
    await saveUnlock(purchases);
    // The store lists a purchase as unfinished until this succeeds, so the next check retries it.
    purchases
      .filter(({ state, isFinished }) => state !== "pending" && !isFinished)
      .forEach(({ receiptId }) => billing.finishPurchase(receiptId).catch(noop));
  }

  /** A failure needs no message, because the check runs again on each foreground and reconnect. */
  function checkPurchases() {
    return billing.listPurchases().then(applyPurchases).catch(noop);
  }

  async function handlePurchaseEvent(purchase) {
    await applyPurchases([purchase]).catch(noop);
    if (purchase.state === "revoked") {
      // Another purchase, such as one shared by the family, may still be valid.
      await checkPurchases();
    }
  }

  async function applyResult({ status, receiptId }) {
    if (status === "success" && receiptId) {
      await applyPurchases([{ receiptId, state: "purchased", isFinished: false }]);
    }
    isAwaitingApproval ||= status === "pending";
    return { status, receiptId };
  }

  /** The timeout ends only the wait: a result that arrives later still unlocks. */
  async function sendStoreRequest(startRequest) {
    try {
      const isOnline = await networkMonitor.isOnline();
      return isOnline ? await applyTimeout(startRequest()) : { status: "offline" };
    } catch {
      return { status: "failed" };
    }
  }

  return {
    hasPendingPurchase: () => isAwaitingApproval,
    addNetworkListener: networkMonitor.addListener,

    /** Returns `{ status: "success", price }`, or the status "offline" or "failed". */
    fetchPrice() {
      return sendStoreRequest(async () => ({ status: "success", price: await billing.getPrice() }));
    },

    /** Returns "success", "pending", "cancelled", "failed" or "offline". */
    async buyCollector() {
      const { status } = await sendStoreRequest(() => billing.buy().then(applyResult));
      return status;
    },

    /** Returns "restored" or one of EMPTY_RESTORE_OUTCOMES. */
    async restoreCollector() {
      const result = await sendStoreRequest(() => billing.restore().then(applyResult));
      return result.receiptId ? "restored" : EMPTY_RESTORE_OUTCOMES[result.status];
    },

    /** Applies purchases that complete outside `buyCollector`. Returns a function that stops it. */
    watchPurchases() {
      const removeListeners = [
        billing.addPurchaseListener(handlePurchaseEvent),
        networkMonitor.addListener((isOnline) => isOnline && checkPurchases()),
      ];
      checkPurchases();
      return () => removeListeners.forEach((removeListener) => removeListener());
    },

    /** The app is inactive under the store's payment sheet, so no timeout runs there. */
    setAppActive(isActive) {
      setPaused(!isActive);
      if (isActive) {
        checkPurchases();
      }
    },
  };
}
