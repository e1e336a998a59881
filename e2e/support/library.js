import { tapControl, waitForOverlaysClosed } from "./app";
import { chooseSample, waitForPreviews } from "./capture";
import { expect } from "./test";

/** A tile is named by its magnet and its caption, such as "Colosseum, Rome". */
export function getTiles(page, name) {
  return page.getByTestId("magnet-tile").filter({ hasText: name, visible: true });
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Fills and confirms the date picker that is open. */
export async function confirmDate(page, calendarDate) {
  await page.getByRole("dialog").getByLabel("Date", { exact: true }).fill(calendarDate);
  await tapControl(page, "Use this date");
  await waitForOverlaysClosed(page);
}

/** From an empty Library, saves the 12 magnets of a sample photo and waits for their form. */
export async function captureFridgeDoor(page) {
  await tapControl(page, "Capture");
  await chooseSample(page, "Fridge door");
  await waitForPreviews(page, 12);
  await tapControl(page, "Save selected (12)");
  await expect(page.getByRole("heading", { name: "Magnet 1 of 12" })).toBeVisible();
}
