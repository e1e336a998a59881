import { expect } from "./test";

const START_TIMEOUT_MS = 90_000;

function waitForFirstScreen(page) {
  return page.getByRole("heading").first().waitFor({ timeout: START_TIMEOUT_MS });
}

/** `parameters` are switches and seed options, such as `{ magnets: 16, offline: true }`. */
export async function openApp(page, parameters = {}) {
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await waitForFirstScreen(page);
}

export async function restartApp(page) {
  await page.reload();
  await waitForFirstScreen(page);
}

export function tapControl(page, name, role = "button") {
  return page.getByRole(role, { name, exact: true }).tap();
}

export function openTab(page, name) {
  return tapControl(page, name, "tab");
}

/** Waits until every sheet and dialog has unmounted. */
export function waitForOverlaysClosed(page) {
  return expect(page.locator("[role=dialog], [role=alertdialog]")).toHaveCount(0);
}

export function setSwitches(page, switches) {
  return page.evaluate((values) => window.lodestonePreview.setSwitches(values), switches);
}

export function queryRows(page, sql) {
  return page.evaluate(async (statement) => {
    const connection = await window.lodestonePreview.adapters.openDatabase();
    const rows = await connection.getAllAsync(statement);
    // The app's own connection also reads uncommitted rows, which a restart would roll back.
    while (await connection.isInTransactionAsync()) {
      await new Promise(requestAnimationFrame);
    }
    return rows;
  }, sql);
}
