import { openApp, openTab, queryRows, restartApp, setSwitches, tapControl } from "./support/app";
import { openBoard } from "./support/board";
import { expect, test } from "./support/test";

const COUNTER_PATTERN = /^\d+ \/ (20|2)$/;

const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });
const getCounter = (page) => page.getByRole("button").getByText(COUNTER_PATTERN);

async function buyCollector(page) {
  await tapControl(page, "Buy for $4.99");
  await tapControl(page, "Continue");
}

async function requestPhotoBackground(page) {
  await openBoard(page, "Kitchen");
  await tapControl(page, "Background");
  await tapControl(page, /^Use your own photo/);
}

async function expectPhotoBackground(page) {
  const listPhotoBoards = () =>
    queryRows(page, "SELECT * FROM boards WHERE backgroundType = 'photo'");
  await expect.poll(listPhotoBoards).toHaveLength(1);
  const [{ backgroundRef }] = await listPhotoBoards();
  const uri = await page.evaluate(
    (name) => window.lodestonePreview.adapters.assetStore.getUri(name),
    backgroundRef,
  );
  await expect(page.locator(`img[src="${uri}"]`).filter({ visible: true }).first()).toBeVisible();
}

test("Acceptance check 4: Magnet limit", async ({ page }) => {
  await openApp(page, { magnets: 20 });

  await tapControl(page, "Add magnets");

  await expect(getHeading(page, "Collector")).toBeVisible();
  await tapControl(page, "Close");
  await expect(getCounter(page)).toHaveText("20 / 20");
  await expect(page.getByText("Take a photo")).toHaveCount(0);

  await test.step("Capture opens after the purchase", async () => {
    await tapControl(page, "Add magnets");
    await buyCollector(page);
    await expect(getHeading(page, "Capture")).toBeVisible();
  });
});

test("Acceptance check 5: Board limit", async ({ page }) => {
  await openApp(page, { magnets: 3, boards: 2 });
  await openTab(page, "Boards");

  await tapControl(page, "New board");

  await expect(getHeading(page, "Collector")).toBeVisible();
  expect(await queryRows(page, "SELECT id FROM boards")).toHaveLength(2);

  await test.step("The new board's dialog opens after the purchase", async () => {
    await buyCollector(page);
    await page.getByRole("textbox", { name: "Board name" }).fill("Japan");
    await tapControl(page, "Create");
    await expect(getHeading(page, "Japan")).toBeVisible();
  });
});

test("Acceptance check 11: Unlock", async ({ page }) => {
  await openApp(page, { magnets: 3, boards: 1 });
  await getCounter(page).tap();

  await buyCollector(page);

  await test.step("The counters disappear", async () => {
    await openTab(page, "Boards");
    await expect(getHeading(page, "Boards")).toBeVisible();
    await expect(page.getByText(COUNTER_PATTERN)).toHaveCount(0);
  });

  await test.step("A photo background can be chosen", async () => {
    await requestPhotoBackground(page);
    await tapControl(page, "Empty tablecloth");
    await expectPhotoBackground(page);
  });

  await test.step("Restore on a reinstall unlocks again", async () => {
    await page.evaluate(() => window.lodestonePreview.resetStorage());
    await openApp(page, { purchaseOwned: true });
    await tapControl(page, "Start fresh");
    await expect(getCounter(page)).toHaveText("0 / 20");
    await openTab(page, "Settings");
    await tapControl(page, "Restore purchase");
    await expect(page.getByText("Purchase restored")).toBeVisible();
    await expect(page.getByText(COUNTER_PATTERN)).toHaveCount(0);
  });
});

test("a photo background and magnets above the limit outlast a refund", async ({ page }) => {
  await openApp(page, { magnets: 21, boards: 1 });
  await requestPhotoBackground(page);
  await buyCollector(page);
  await tapControl(page, "Empty tablecloth");
  await expectPhotoBackground(page);

  await setSwitches(page, { purchaseEvent: "refunded" });
  await restartApp(page);

  await expect(getCounter(page)).toHaveText("21 / 20");
  await openBoard(page, "Kitchen");
  await expectPhotoBackground(page);
});
