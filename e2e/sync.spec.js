import { openApp, openTab, queryRows, restartApp, setSwitches, tapControl } from "./support/app";
import { callCloud, finishImport, waitUntilSynced } from "./support/cloud";
import { collectPageErrors, expect, test } from "./support/test";

const TABLE_NAMES = ["magnets", "boards", "placements"];

function readTables(page) {
  return Promise.all(
    TABLE_NAMES.map((name) => queryRows(page, `SELECT * FROM ${name} ORDER BY id`)),
  );
}

function hashImages(page, magnets) {
  const assetNames = magnets.flatMap(({ cutoutPath, originalPath }) => [cutoutPath, originalPath]);
  return page.evaluate((names) => {
    async function hashImage(name) {
      const bytes = await window.lodestonePreview.adapters.assetStore.readBytes(name);
      return new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).join();
    }
    return Promise.all(names.map(hashImage));
  }, assetNames);
}

test("Acceptance check 12: Offline then import", async ({ page: deviceA, browser }) => {
  await openApp(deviceA, { magnets: 4, boards: 2 });
  await openTab(deviceA, "Settings");
  await waitUntilSynced(deviceA);

  const profileB = await browser.newContext();
  const deviceB = await profileB.newPage();
  const pageErrors = collectPageErrors(deviceB);
  await openApp(deviceB, { offline: true });
  await callCloud(deviceB, "importSnapshot", await callCloud(deviceA, "exportSnapshot"));
  await tapControl(deviceB, "Import from cloud");
  await expect(deviceB.getByText("Connect to the internet")).toBeVisible();
  expect(await readTables(deviceB)).toEqual([[], [], []]);

  await setSwitches(deviceB, { offline: false });
  await tapControl(deviceB, "Retry");
  await finishImport(deviceB);

  await expect(deviceB.getByText("4 / 20")).toBeVisible();
  await expect(deviceB.getByText("Colosseum")).toBeVisible();
  const [magnets, boards, placements] = await readTables(deviceA);
  expect([magnets.length, boards.length, placements.length]).toEqual([4, 2, 7]);
  expect(await readTables(deviceB)).toEqual([magnets, boards, placements]);
  expect(await hashImages(deviceB, magnets)).toEqual(await hashImages(deviceA, magnets));
  expect(pageErrors).toEqual([]);
  await profileB.close();
});

test("an import that a restart interrupts resumes without duplicates", async ({ page }) => {
  await openApp(page, { slowCloud: true });
  await tapControl(page, "Import from cloud");
  await expect(page.getByText("Downloading photos…")).toBeVisible({ timeout: 90_000 });

  await restartApp(page);
  await setSwitches(page, { slowCloud: false });
  await tapControl(page, "Import from cloud");
  await finishImport(page);

  await expect(page.getByText("16 / 20")).toBeVisible();
  expect(await queryRows(page, "SELECT cutoutPath FROM hitMasks")).toHaveLength(16);
});

test("a double tap on Start import does not cancel the import", async ({ page }) => {
  await openApp(page, { magnets: 1 });
  await openTab(page, "Settings");
  await waitUntilSynced(page);
  await setSwitches(page, { slowCloud: true });
  await tapControl(page, "Import from cloud");

  await page.getByRole("button", { name: "Start import" }).dblclick({ delay: 50 });

  await expect(page.getByRole("heading", { name: "Your collection is here" })).toBeVisible();
});
