import { openApp, openTab, queryRows, tapControl, waitForOverlaysClosed } from "../support/app";
import { createBoard, getBoardMagnets, openBoard } from "../support/board";
import { inspectScreen } from "../support/inspectScreen";
import { expect, test } from "../support/test";

const LONG_NAME = "Everything from the long summer on the Mediterranean coast";

test("First board", async ({ page }) => {
  await openApp(page, { magnets: 16 });
  await openTab(page, "Boards");
  await inspectScreen(page, "boards-empty");
  await tapControl(page, "New board");
  await tapControl(page, "Create");
  await inspectScreen(page, "boards-name-error");
  await tapControl(page, "Cancel");
  await waitForOverlaysClosed(page);
  await createBoard(page, LONG_NAME);
  await inspectScreen(page, "board-empty");
  await tapControl(page, "Choose magnets");
  await tapControl(page, /^Colosseum/, "checkbox");
  await inspectScreen(page, "board-add-magnets");
  await page.getByRole("searchbox").fill("Atlantis");
  await inspectScreen(page, "board-add-no-matches");
  await tapControl(page, "Show all");
  await tapControl(page, "Select all");
  await tapControl(page, "Add 16 magnets");
  await waitForOverlaysClosed(page);
  await tapControl(page, "Background");
  await inspectScreen(page, "board-backgrounds");
  await tapControl(page, "Cork", "radio");
  await waitForOverlaysClosed(page);
  await tapControl(page, "Add magnets");
  await inspectScreen(page, "board-add-none-left");
});

test("Board with an empty library", async ({ page }) => {
  await openApp(page, { magnets: 0, boards: 1 });
  await openBoard(page, "Kitchen");
  await tapControl(page, "Choose magnets");
  await inspectScreen(page, "board-add-empty-library");
});

test("Board list and editor", async ({ page }) => {
  await openApp(page, { magnets: 16, boards: 4, collector: true });
  await openTab(page, "Boards");
  await inspectScreen(page, "boards");
  await tapControl(page, "Options for Kitchen");
  await inspectScreen(page, "boards-options");
  await tapControl(page, "Delete board");
  await inspectScreen(page, "boards-delete");
  await tapControl(page, "Cancel");
  await openBoard(page, "Kitchen");
  await inspectScreen(page, "board");
  await getBoardMagnets(page, "Mount Fuji").tap();
  await inspectScreen(page, "board-selected");
  await tapControl(page, "Details of Mount Fuji");
  await tapControl(page, "Add to board");
  await inspectScreen(page, "board-picker");
  await tapControl(page, "Close");
  await tapControl(page, "Back");
  await tapControl(page, "Auto layout");
  await inspectScreen(page, "board-layouts");
  await tapControl(page, "Circle", "radio");
  await waitForOverlaysClosed(page);
  await tapControl(page, "Background");
  await tapControl(page, /^Use your own photo/);
  await tapControl(page, "Empty tablecloth");
  await waitForOverlaysClosed(page);
  await expect
    .poll(() => queryRows(page, "SELECT id FROM boards WHERE backgroundType = 'photo'"))
    .toHaveLength(1);
  await inspectScreen(page, "board-photo-background");
  await queryRows(page, "PRAGMA query_only = true");
  await tapControl(page, "Undo");
  await page.getByRole("button", { name: /^Not saved/ }).waitFor();
  await inspectScreen(page, "board-save-failed");
});
