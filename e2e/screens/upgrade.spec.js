import { STORE_TIMEOUT_MS } from "../../src/services/purchases";
import { openApp, openTab, setSwitches, tapControl } from "../support/app";
import { inspectScreen } from "../support/inspectScreen";
import { expect, test } from "../support/test";

const BUY_LABEL = "Buy for $4.99";

async function inspectState(page, name, expectedText) {
  await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  await inspectScreen(page, `upgrade-${name}`);
}

async function openUpgrade(page, switches) {
  await openApp(page, { magnets: 0, ...switches });
  await openTab(page, "Settings");
  await tapControl(page, /^Upgrade to Collector/);
}

test("Upgrade: buying", async ({ page }) => {
  async function buyWithOutcome(purchaseOutcome) {
    await setSwitches(page, { purchaseOutcome });
    await tapControl(page, BUY_LABEL);
  }
  await page.clock.install();
  await openUpgrade(page);
  await inspectState(page, "offer", BUY_LABEL);

  await buyWithOutcome("cancelled");
  await inspectState(page, "cancelled", "Purchase cancelled");

  await buyWithOutcome("timeout");
  await inspectState(page, "purchasing", "Purchasing…");
  await page.clock.fastForward(STORE_TIMEOUT_MS);
  await inspectState(page, "failed", "Purchase failed");

  await buyWithOutcome("pending");
  await inspectState(page, "pending", "Waiting for approval");
  await setSwitches(page, { purchaseEvent: "approved" });
  await inspectState(page, "purchased", "You’re a Collector!");

  await tapControl(page, "Continue");
  await inspectState(page, "settings", "Unlimited magnets and boards");
  await tapControl(page, /^Collector/);
  await inspectState(page, "owned", "You’re already a Collector");
});

test("Upgrade: price and restore", async ({ page }) => {
  await openUpgrade(page, { slowStore: true });
  await inspectState(page, "loading", "Loading price…");

  await setSwitches(page, { slowStore: false, offline: true });
  await inspectState(page, "offline", "You’re offline");

  await setSwitches(page, { offline: false, storeUnreachable: true });
  await inspectState(page, "unavailable", "Can’t reach the store");

  await setSwitches(page, { storeUnreachable: false });
  await tapControl(page, "Retry");
  await tapControl(page, "Restore purchase");
  await inspectState(page, "nothing-to-restore", "No purchase to restore");

  await setSwitches(page, { purchaseOwned: true });
  await tapControl(page, "Restore purchase");
  await inspectState(page, "restored", "Purchase restored");
});

test("Upgrade: after a blocked action", async ({ page }) => {
  await openApp(page, { magnets: 0, boards: 2 });
  await openTab(page, "Boards");
  await tapControl(page, "New board");
  await inspectState(page, "board-limit", BUY_LABEL);
});
