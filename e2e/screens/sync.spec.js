import { openApp, openTab, setSwitches, tapControl } from "../support/app";
import { callCloud, waitForImport, waitUntilSynced } from "../support/cloud";
import { inspectScreen } from "../support/inspectScreen";
import { expect, test } from "../support/test";

async function inspectState(page, name, text) {
  await expect(page.getByText(text).last()).toBeVisible();
  await inspectScreen(page, name);
}

/** Applies `switches` while offline, so that the reconnection starts a sync. */
async function syncWithSwitches(page, switches) {
  await setSwitches(page, { ...switches, offline: true });
  await setSwitches(page, { offline: false });
}

test("Import", async ({ page }) => {
  async function retryWithSwitches(switches) {
    await setSwitches(page, switches);
    await tapControl(page, "Retry");
  }
  await openApp(page, { offline: true, cloudAccount: "none" });
  await tapControl(page, "Import from cloud");
  await inspectState(page, "import-offline", "Connect to the internet");
  await retryWithSwitches({ offline: false });
  await inspectState(page, "import-no-account", "Sign in to your account in device settings");
  await retryWithSwitches({ cloudAccount: "default", emptyCloud: true });
  await inspectState(page, "import-empty", "No collection found");
  await retryWithSwitches({ emptyCloud: false, cloudReply: "refusal" });
  await inspectState(page, "import-failed", "Couldn’t finish the import");
  await retryWithSwitches({ cloudReply: "success", slowCloud: true });
  await expect(page.getByText(/^[12]\d of \d+$/)).toBeVisible();
  await callCloud(page, "configure", { delayMs: 600_000 });
  await inspectScreen(page, "import-progress");
  await tapControl(page, "Cancel");
  await inspectScreen(page, "import-cancelled");
  await setSwitches(page, { slowCloud: false });
  await tapControl(page, "Resume");
  await waitForImport(page);
  await inspectScreen(page, "import-done");
});

test("Import with missing content", async ({ page }) => {
  await openApp(page);
  const entries = await callCloud(page, "list");
  for (const { key } of entries.filter(({ key }) => key.endsWith(".png")).slice(1, 3)) {
    await callCloud(page, "remove", key);
  }
  await callCloud(page, "put", "v2.magnet.json", Uint8Array.of(1));
  await tapControl(page, "Import from cloud");
  await waitForImport(page);
  await inspectScreen(page, "import-incomplete");
  await tapControl(page, "Open Library");
  await inspectScreen(page, "import-placeholders");
  await openTab(page, "Settings");
  await inspectState(page, "sync-incomplete", "1 cloud file was skipped");
});

test("Sync", async ({ page }) => {
  await openApp(page, { magnets: 3, cloudAccount: "none" });
  await inspectState(page, "sync-notice-no-account", "Only on this phone");
  await openTab(page, "Settings");
  await inspectState(page, "sync-no-account", "No cloud account is connected.");

  await setSwitches(page, { cloudAccount: "default" });
  await callCloud(page, "put", "v2.magnet.json", Uint8Array.of(1));
  await tapControl(page, "Cloud sync", "switch");
  await inspectState(page, "sync-merge", "Your cloud already has a collection");
  await openTab(page, "Library");
  await inspectScreen(page, "sync-notice-merge");

  await callCloud(page, "importSnapshot", []);
  await syncWithSwitches(page, { cloudReply: "full" });
  await openTab(page, "Settings");
  await inspectState(page, "sync-storage-full", "Your cloud storage is full");
  await setSwitches(page, { cloudReply: "success" });
  await tapControl(page, "Retry");
  await waitUntilSynced(page);
  await inspectScreen(page, "sync-synced");
  await setSwitches(page, { offline: true });
  await inspectState(page, "sync-offline", "Offline – changes will sync later.");
  await syncWithSwitches(page, { cloudAccount: "different" });
  await inspectState(page, "sync-account-changed", "Your cloud account has changed");
  await tapControl(page, "Keep sync off");
  await inspectState(page, "sync-off", "Off – changes stay on this phone.");
  await tapControl(page, "Import from cloud");
  await inspectState(page, "import-intro", "Bring in your cloud collection");
});
