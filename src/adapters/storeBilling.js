export const COLLECTOR_PRODUCT_ID = "lodestone.collector";

function getCollectorPurchases(transactions) {
  return transactions
    .filter(({ isVerified, productIds }) => isVerified && productIds.includes(COLLECTOR_PRODUCT_ID))
    .map(({ id, state, isFinished }) => ({ receiptId: id, state, isFinished }));
}

function findReceiptId(purchases) {
  return purchases.find(({ state }) => state === "purchased")?.receiptId ?? null;
}

/**
 * The phone's Billing, on modules/store-billing. Any call rejects if the store reports an error.
 *
 * `buy()` and `restore()` return `{ status, receiptId }`, where `status` is "success", "cancelled",
 * "failed" or "pending". A successful restore that finds nothing has a null `receiptId`.
 * A purchase is `{ receiptId, state, isFinished }`, and only verified purchases are reported.
 */
export function createStoreBilling(nativeModule) {
  async function listPurchases() {
    return getCollectorPurchases(await nativeModule.listTransactions());
  }

  return {
    getPrice: () => nativeModule.getPrice(COLLECTOR_PRODUCT_ID),
    listPurchases,
    finishPurchase: (receiptId) => nativeModule.finishTransaction(receiptId),

    async buy() {
      const { outcome, transactions } = await nativeModule.purchaseProduct(COLLECTOR_PRODUCT_ID);
      if (outcome === "cancelled" || outcome === "pending") {
        return { status: outcome, receiptId: null };
      }
      const purchases =
        outcome === "alreadyOwned" ? await listPurchases() : getCollectorPurchases(transactions);
      const receiptId = findReceiptId(purchases);
      if (receiptId) {
        return { status: "success", receiptId };
      }
      const isPending = purchases.some(({ state }) => state === "pending");
      return { status: isPending ? "pending" : "failed", receiptId: null };
    },

    async restore() {
      if (!(await nativeModule.syncTransactions())) {
        return { status: "cancelled", receiptId: null };
      }
      return { status: "success", receiptId: findReceiptId(await listPurchases()) };
    },

    addPurchaseListener(listener) {
      const subscription = nativeModule.addListener("onTransaction", (transaction) =>
        Promise.all(getCollectorPurchases([transaction]).map((purchase) => listener(purchase))),
      );
      return () => subscription.remove();
    },
  };
}
