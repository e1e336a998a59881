import { openApp, openTab, setSwitches, tapControl, waitForOverlaysClosed } from "../support/app";
import { inspectScreen } from "../support/inspectScreen";
import { expect, test } from "../support/test";

test("Onboarding", async ({ page }) => {
  await openApp(page);
  await inspectScreen(page, "onboarding");
  await tapControl(page, "Language: English");
  await inspectScreen(page, "onboarding-language");
});

test("Settings", async ({ page }) => {
  await openApp(page, { magnets: 0 });
  await openTab(page, "Settings");
  await inspectScreen(page, "settings");
  await tapControl(page, /^Appearance/);
  await inspectScreen(page, "settings-appearance");
  await tapControl(page, "Dark", "radio");
  await waitForOverlaysClosed(page);
  await inspectScreen(page, "settings-dark");
});

test("Start-up failure", async ({ page }) => {
  await openApp(page, { databaseFailure: true });
  await inspectScreen(page, "start-up-failure");
  await setSwitches(page, { databaseFailure: false });
  await tapControl(page, "Retry");
  await expect(page.getByRole("button", { name: "Start fresh" })).toBeVisible();
});
