import { tapControl } from "./app";
import { expect } from "./test";

const IMPORT_TIMEOUT_MS = 120_000;

/** Calls a method of the page's fake cloud, such as `exportSnapshot`. */
export function callCloud(page, methodName, ...callArguments) {
  return page.evaluate(
    ([name, values]) => window.lodestonePreview.adapters.cloudStore[name](...values),
    [methodName, callArguments],
  );
}

export function waitForImport(page) {
  const button = page.getByRole("button", { name: "Open Library" });
  return expect(button).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
}

export async function finishImport(page) {
  await waitForImport(page);
  await tapControl(page, "Open Library");
}

/** Waits, in Settings, for a sync that leaves nothing pending. */
export function waitUntilSynced(page) {
  return expect(page.getByText(/^Last synced [^,]+$/)).toBeVisible();
}
