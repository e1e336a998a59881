import { openApp, tapControl, waitForOverlaysClosed } from "../support/app";
import { inspectScreen } from "../support/inspectScreen";
import { captureFridgeDoor, getField, getTiles } from "../support/library";
import { expect, test } from "../support/test";

const LONG_NAME = "The hand-painted ceramic lemon from the little shop beside the cathedral steps";
const LONG_PLACE = "Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, Anglesey, Wales";
const LONG_STORY = "We missed the last ferry and walked back along the cliff in the dark. ".repeat(
  9,
);

test("A first batch of magnets", async ({ page }) => {
  await openApp(page, { magnets: 0 });
  await inspectScreen(page, "library-empty");
  await captureFridgeDoor(page);
  await inspectScreen(page, "magnet-edit-batch");
  await getField(page, "Place").fill("Lisbon");
  await tapControl(page, "Today");
  await tapControl(page, /^Use this place/, "checkbox");
  await tapControl(page, "Save and next");
  await page.getByRole("heading", { name: "Magnet 2 of 12" }).waitFor();
  await inspectScreen(page, "magnet-edit-batch-next");
  await tapControl(page, "Done");
  await inspectScreen(page, "library-new-batch");
});

test("Library", async ({ page }) => {
  await openApp(page, { magnets: 16, boards: 2 });
  await expect(getTiles(page).first()).toBeVisible();
  await inspectScreen(page, "library");
  await tapControl(page, "By place", "radio");
  await inspectScreen(page, "library-by-place");
  await tapControl(page, "By month", "radio");
  await inspectScreen(page, "library-by-month");

  await tapControl(page, "Filters");
  await tapControl(page, "2026", "checkbox");
  await getField(page, "Maximum").fill("7,50");
  await inspectScreen(page, "library-filters");
  await tapControl(page, /^Show \d/);
  await waitForOverlaysClosed(page);
  await inspectScreen(page, "library-filtered");
  await page.getByRole("searchbox").fill("atlantis");
  await inspectScreen(page, "library-no-matches");
  await tapControl(page, "Show all magnets");

  await tapControl(page, "Select");
  await page
    .getByRole("checkbox", { name: /^Select all in/ })
    .first()
    .tap();
  await inspectScreen(page, "library-selection");
  await tapControl(page, "Set place");
  await inspectScreen(page, "library-set-place");
  await tapControl(page, "Cancel");
  await tapControl(page, "Delete");
  await inspectScreen(page, "library-delete");
});

test("Magnet details", async ({ page }) => {
  await openApp(page, { magnets: 9, boards: 2 });
  await getTiles(page).first().tap();
  await inspectScreen(page, "magnet-detail");
  await tapControl(page, "Edit");
  await inspectScreen(page, "magnet-edit");
  await tapControl(page, /^Currency/);
  await inspectScreen(page, "magnet-edit-currency");
  await tapControl(page, /^JPY/, "radio");
  await tapControl(page, /^Date/);
  await inspectScreen(page, "magnet-edit-date");
  await tapControl(page, "Use this date");

  await getField(page, "Name").fill(`${LONG_NAME} in Amalfi`);
  await getField(page, "Place").fill("");
  await getField(page, "Price").fill("4.999");
  await getField(page, "Story").fill("");
  await tapControl(page, "Clear date");
  await tapControl(page, "Save");
  await inspectScreen(page, "magnet-edit-errors");
  await tapControl(page, "Close");
  await inspectScreen(page, "magnet-edit-discard");
  await tapControl(page, "Keep editing");
  await getField(page, "Name").fill("Lemons");
  await getField(page, "Price").fill("");
  await tapControl(page, "Save");
  await page.getByRole("heading", { name: "Lemons" }).waitFor();
  await inspectScreen(page, "magnet-detail-blank");

  await tapControl(page, /^Add the story/);
  await getField(page, "Story").fill(LONG_STORY);
  await getField(page, "Name").fill(LONG_NAME);
  await getField(page, "Place").fill(LONG_PLACE);
  await getField(page, "Price").fill("999,999,999.99");
  await tapControl(page, "Today");
  await tapControl(page, "Save");
  await page.getByRole("heading", { name: LONG_NAME }).waitFor();
  await inspectScreen(page, "magnet-detail-long-text");
  await tapControl(page, "Back");
  await tapControl(page, "By place", "radio");
  await page.getByRole("searchbox").fill("ceramic");
  await inspectScreen(page, "library-long-text");
});
