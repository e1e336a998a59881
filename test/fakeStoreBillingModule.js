import { COLLECTOR_PRODUCT_ID } from "@/adapters/storeBilling";
import { createEmitter } from "@/utils/emitter";

export function createTransaction(fields) {
  return {
    id: "transaction-1",
    productIds: [COLLECTOR_PRODUCT_ID],
    state: "purchased",
    isVerified: true,
    isFinished: false,
    ...fields,
  };
}

/** A stand-in for the Swift and Kotlin side of modules/store-billing, in which a purchase succeeds. */
export function createFakeStoreBillingModule() {
  const emitter = createEmitter();
  return {
    getPrice: jest.fn(async () => "4,99 €"),
    purchaseProduct: jest.fn(async () => ({
      outcome: "completed",
      transactions: [createTransaction()],
    })),
    syncTransactions: jest.fn(async () => true),
    listTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
    addListener: (_, listener) => ({ remove: emitter.subscribe(listener) }),
    emitTransaction: emitter.emit,
  };
}
