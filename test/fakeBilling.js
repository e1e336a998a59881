import { createEmitter } from "@/utils/emitter";

const FAKE_RECEIPT_ID = "fake-receipt";

const DEFAULT_OPTIONS = {
  price: "$4.99",
  // The result of buy() and restore(): success, cancelled, failed, pending or timeout.
  outcome: "success",
  isReachable: true,
  // True if the store account bought Collector on another installation, so restore() finds it.
  isOwned: false,
  delayMs: 0,
};

/** A Billing that returns each outcome on demand. `configure` changes the options at any time. */
export function createFakeBilling(initialOptions = {}) {
  const options = { ...DEFAULT_OPTIONS, ...initialOptions };
  const emitter = createEmitter();
  let purchase = null;

  function recordPurchase(state) {
    purchase = { receiptId: FAKE_RECEIPT_ID, state, isFinished: false };
  }

  function emitPurchase(state) {
    recordPurchase(state);
    emitter.emit(purchase);
  }

  async function connectToStore() {
    if (options.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, options.delayMs));
    }
    if (!options.isReachable) {
      throw new Error("The fake store is unreachable");
    }
  }

  async function waitForOutcome() {
    await connectToStore();
    return options.outcome === "timeout" ? new Promise(() => {}) : options.outcome;
  }

  return {
    async getPrice() {
      await connectToStore();
      return options.price;
    },

    async buy() {
      const status = await waitForOutcome();
      if (status === "success") {
        recordPurchase("purchased");
        return { status, receiptId: FAKE_RECEIPT_ID };
      }
      if (status === "pending") {
        recordPurchase("pending");
      }
      return { status, receiptId: null };
    },

    async restore() {
      const status = await waitForOutcome();
      if (status === "cancelled" || status === "failed") {
        return { status, receiptId: null };
      }
      if (options.isOwned) {
        recordPurchase("purchased");
      }
      const receiptId = purchase?.state === "purchased" ? FAKE_RECEIPT_ID : null;
      return { status: "success", receiptId };
    },

    async listPurchases() {
      await connectToStore();
      return purchase ? [purchase] : [];
    },

    addPurchaseListener: emitter.subscribe,

    async finishPurchase() {
      await connectToStore();
      purchase = { ...purchase, isFinished: true };
    },

    configure: (changes) => Object.assign(options, changes),
    /** Completes a purchase outside buy(), as after an approval or a timeout. */
    completePurchase: () => emitPurchase("purchased"),
    revokePurchase: () => emitPurchase("revoked"),
  };
}
