export const COLLECTOR_PRODUCT_ID = "lodestone.collector";

function getCollectorPurchases(transactions) {
  return transactions
    .filter(({ isVerified, productIds }) => isVerified && productIds.includes(COLLECTOR_PRODUCT_ID))
    .map(({ id, state, isFinished }) => ({ receiptId: id, state, isFinished }));
}

/** Returns the result that `purchases` amount to, or `emptyStatus` if none is valid or pending. */
function createResult(purchases, emptyStatus) {
  const validPurchase = purchases.find(({ state }) => state === "purchased");
  if (validPurchase) {
    return { status: "success", receiptId: validPurchase.receiptId };
  }
  const isPending = purchases.some(({ state }) => state === "pending");
  return { status: isPending ? "pending" : emptyStatus, receiptId: null };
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
      return createResult(purchases, "failed");
    },

    async restore() {
      if (!(await nativeModule.syncTransactions())) {
        return { status: "cancelled", receiptId: null };
      }
      return createResult(await listPurchases(), "success");
    },

    addPurchaseListener(listener) {
      const subscription = nativeModule.addListener("onTransaction", (transaction) =>
        getCollectorPurchases([transaction]).forEach((purchase) => listener(purchase)),
      );
      return () => subscription.remove();
    },
  };
}
