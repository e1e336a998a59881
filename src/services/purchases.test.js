import { createStoreBilling } from "@/adapters/storeBilling";
import { createTestAdapters } from "../../test/createTestAdapters";
import { createTestServices } from "../../test/factories";
import { createFakeStoreBillingModule, createTransaction } from "../../test/fakeStoreBillingModule";
import { STORE_TIMEOUT_MS } from "./purchases";

// These tests run through the phone's Billing adapter; only the native module is a stand-in.
const PURCHASED = createTransaction();
const PENDING = createTransaction({ state: "pending" });
const REVOKED = createTransaction({ state: "revoked" });
const UNVERIFIED = createTransaction({ isVerified: false });
const OTHER_PRODUCT = createTransaction({ productIds: ["other.product"] });

let store;
let services;
let purchases;

const isUnlocked = () => services.settings.getSettings().collectorUnlocked;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function emitTransaction(transaction) {
  store.emitTransaction(transaction);
  await flushPromises();
}

async function enterForeground() {
  purchases.setAppActive(true);
  await flushPromises();
}

function delayPayment(delayMs) {
  const result = { outcome: "completed", transactions: [PURCHASED] };
  const payment = new Promise((resolve) => setTimeout(resolve, delayMs, result));
  store.purchaseProduct.mockReturnValue(payment);
}

beforeEach(async () => {
  store = createFakeStoreBillingModule();
  const adapters = createTestAdapters({ billing: createStoreBilling(store) });
  services = await createTestServices({ adapters });
  purchases = services.purchases;
  jest.useFakeTimers();
  purchases.watchPurchases();
  await flushPromises();
});

afterEach(() => jest.useRealTimers());

describe("buying", () => {
  test("the price comes from the store", async () => {
    expect(await purchases.fetchPrice()).toEqual({ status: "success", price: "4,99 €" });
  });

  test("a purchase saves the unlock with its receipt", async () => {
    expect(await purchases.buyCollector()).toBe("success");

    const expectedSettings = { collectorUnlocked: true, receiptId: PURCHASED.id };
    expect(services.settings.getSettings()).toMatchObject(expectedSettings);
  });

  test("a purchase finishes its transaction", async () => {
    await purchases.buyCollector();

    expect(store.finishTransaction).toHaveBeenCalledWith(PURCHASED.id);
  });

  test.each([
    ["a cancelled purchase", "cancelled", [], "cancelled"],
    ["a pending App Store purchase", "pending", [], "pending"],
    ["a pending Play purchase", "completed", [PENDING], "pending"],
    ["an unverified purchase", "completed", [UNVERIFIED], "failed"],
    ["a purchase of another product", "completed", [OTHER_PRODUCT], "failed"],
  ])("%s is neither granted nor finished", async (_, outcome, transactions, expectedOutcome) => {
    store.purchaseProduct.mockResolvedValue({ outcome, transactions });

    expect(await purchases.buyCollector()).toBe(expectedOutcome);
    expect(isUnlocked()).toBe(false);
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test("buying a product that the account already owns unlocks", async () => {
    store.purchaseProduct.mockResolvedValue({ outcome: "alreadyOwned", transactions: [] });
    store.listTransactions.mockResolvedValue([PURCHASED]);

    expect(await purchases.buyCollector()).toBe("success");
    expect(isUnlocked()).toBe(true);
  });

  test("a purchase stays unfinished if the unlock cannot be persisted", async () => {
    jest.spyOn(services.adapters.settingsStorage, "setItem").mockRejectedValue(new Error("ENOSPC"));

    expect(await purchases.buyCollector()).toBe("failed");
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test("a failure to finish does not fail the purchase", async () => {
    store.finishTransaction.mockRejectedValue(new Error("SERVICE_UNAVAILABLE"));

    expect(await purchases.buyCollector()).toBe("success");
  });

  test("no purchase starts while offline", async () => {
    services.adapters.networkMonitor.setOnline(false);

    expect(await purchases.buyCollector()).toBe("offline");
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  test("a purchase that completes after the timeout reads as failed, then unlocks", async () => {
    delayPayment(2 * STORE_TIMEOUT_MS);

    const outcome = purchases.buyCollector();
    await jest.advanceTimersByTimeAsync(2 * STORE_TIMEOUT_MS);

    expect(await outcome).toBe("failed");
    expect(isUnlocked()).toBe(true);
  });

  test.each([
    ["does not run while the payment sheet is open", 10 * STORE_TIMEOUT_MS, "success"],
    ["runs again once the payment sheet has closed", STORE_TIMEOUT_MS, "failed"],
  ])("the timeout %s", async (_, sheetDurationMs, expectedOutcome) => {
    delayPayment(10 * STORE_TIMEOUT_MS + 1);

    const outcome = purchases.buyCollector();
    await flushPromises();
    purchases.setAppActive(false);
    await jest.advanceTimersByTimeAsync(sheetDurationMs);
    await enterForeground();
    await jest.runAllTimersAsync();

    expect(await outcome).toBe(expectedOutcome);
  });
});

describe("restoring", () => {
  test.each([
    ["restored", [REVOKED, { ...PURCHASED, id: "transaction-2" }]],
    ["nothingToRestore", [REVOKED]],
    ["pending", [PENDING]],
  ])("the listed transactions give the outcome %s", async (expectedOutcome, transactions) => {
    store.listTransactions.mockResolvedValue(transactions);

    expect(await purchases.restoreCollector()).toBe(expectedOutcome);
    expect(isUnlocked()).toBe(expectedOutcome === "restored");
  });

  test("dismissing the store's sign-in prompt cancels", async () => {
    store.syncTransactions.mockResolvedValue(false);

    expect(await purchases.restoreCollector()).toBe("restoreCancelled");
  });
});

describe("purchases that complete later", () => {
  test.each([
    ["an approval", () => store.emitTransaction(PURCHASED)],
    ["launch", () => purchases.watchPurchases()],
    ["foreground", enterForeground],
    ["reconnect", () => services.adapters.networkMonitor.setOnline(true)],
  ])("%s unlocks and finishes the purchase without a prompt", async (_, triggerCheck) => {
    services.adapters.networkMonitor.setOnline(false);
    store.listTransactions.mockResolvedValue([PURCHASED]);

    triggerCheck();
    await flushPromises();

    expect(isUnlocked()).toBe(true);
    expect(store.finishTransaction).toHaveBeenCalledWith(PURCHASED.id);
    expect(store.syncTransactions).not.toHaveBeenCalled();
  });

  test("a pending transaction is not acknowledged", async () => {
    await emitTransaction(PENDING);

    expect(store.finishTransaction).not.toHaveBeenCalled();
  });
});

describe("relocking", () => {
  beforeEach(() => purchases.buyCollector());

  test.each([
    ["a store error", () => Promise.reject(new Error("SERVICE_UNAVAILABLE"))],
    ["an empty purchase list", async () => []],
    ["an unverified revocation", async () => [{ ...REVOKED, isVerified: false }]],
    ["the revocation of an earlier purchase", async () => [{ ...REVOKED, id: "transaction-0" }]],
  ])("%s does not relock", async (_, listTransactions) => {
    store.listTransactions.mockImplementation(listTransactions);

    await enterForeground();
    await purchases.restoreCollector();

    expect(isUnlocked()).toBe(true);
  });

  test("a restore while offline does not relock", async () => {
    services.adapters.networkMonitor.setOnline(false);

    await purchases.restoreCollector();

    expect(isUnlocked()).toBe(true);
  });

  test("a verified revocation relocks", async () => {
    await emitTransaction(REVOKED);

    expect(isUnlocked()).toBe(false);
  });

  test("a second valid purchase keeps the unlock after a revocation", async () => {
    store.listTransactions.mockResolvedValue([REVOKED, { ...PURCHASED, id: "transaction-2" }]);

    await emitTransaction(REVOKED);

    expect(isUnlocked()).toBe(true);
  });
});
