import { openApp, openTab, tapControl, waitForOverlaysClosed } from "./support/app";
import {
  dragElement,
  getBoardMagnets,
  getDisplayedPose,
  listSavedTransforms,
  openBoard,
  pinchElement,
} from "./support/board";
import { getField, getTiles } from "./support/library";
import { expect, test } from "./support/test";

// With one magnet, both sample boards hold it.
const SHARED_MAGNET = { magnets: 1, boards: 2 };
const MAGNET_NAME = "Amalfi lemons";

test("Acceptance check 6: Shared record", async ({ page }) => {
  await openApp(page, { magnets: 4, boards: 2 });
  await openBoard(page, "Kitchen");
  await getBoardMagnets(page, "Tram 28").tap();
  await tapControl(page, "Details of Tram 28");

  await tapControl(page, "Add to board");
  await tapControl(page, /^Favourites/);
  await waitForOverlaysClosed(page);
  await tapControl(page, "Edit");
  await getField(page, "Name").fill("Yellow tram");
  await tapControl(page, "Save");
  await tapControl(page, "Back");

  await expect(page.getByRole("button", { name: /^Details of/ })).toContainText("Yellow tram");
  await tapControl(page, "Back");
  await openBoard(page, "Favourites");
  await getBoardMagnets(page, "Yellow tram").tap();
  await expect(page.getByRole("button", { name: /^Details of/ })).toContainText("Yellow tram");
  await tapControl(page, "Back");
  await openTab(page, "Library");
  await expect(page.getByText("4 / 20")).toBeVisible();
});

test("Acceptance check 7: Remove from board", async ({ page }) => {
  await openApp(page, SHARED_MAGNET);
  await openBoard(page, "Kitchen");

  await getBoardMagnets(page, MAGNET_NAME).tap();
  await tapControl(page, "Remove from board");

  await expect(getBoardMagnets(page)).toHaveCount(0);
  await tapControl(page, "Back");
  await expect(page.getByRole("button", { name: "Kitchen, 0 magnets" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Favourites, 1 magnet" })).toBeVisible();
  await openTab(page, "Library");
  await expect(getTiles(page, MAGNET_NAME)).toBeVisible();
});

test("Acceptance check 8: Independent arrangements", async ({ page }) => {
  await openApp(page, SHARED_MAGNET);
  const [{ rotation }] = await listSavedTransforms(page, "Kitchen");
  const otherTransforms = await listSavedTransforms(page, "Favourites");
  await openBoard(page, "Kitchen");

  await pinchElement(getBoardMagnets(page, MAGNET_NAME), { degrees: 45 });

  await expect
    .poll(() => listSavedTransforms(page, "Kitchen"))
    .toMatchObject([{ rotation: expect.closeTo(rotation + 45, 1) }]);
  expect(await listSavedTransforms(page, "Favourites")).toEqual(otherTransforms);
});

test("Acceptance check 9: Auto layout and undo", async ({ page }) => {
  await openApp(page, { magnets: 6, boards: 1 });
  await openBoard(page, "Kitchen");
  await expect(getBoardMagnets(page)).toHaveCount(6);
  const center = await getDisplayedPose(page.getByTestId("board-canvas"));
  const listPoses = async () =>
    Promise.all((await getBoardMagnets(page).all()).map(getDisplayedPose));
  const getRadius = ({ x, y }) => Math.hypot(x - center.x, y - center.y).toFixed(1);
  const previousPoses = await listPoses();
  const previousTransforms = await listSavedTransforms(page, "Kitchen");

  await tapControl(page, "Auto layout");
  await tapControl(page, "Circle", "radio");

  await expect.poll(() => listSavedTransforms(page, "Kitchen")).not.toEqual(previousTransforms);
  await expect.poll(async () => new Set((await listPoses()).map(getRadius)).size).toBe(1);

  await tapControl(page, "Undo");

  await expect.poll(listPoses).toEqual(previousPoses);
  await expect.poll(() => listSavedTransforms(page, "Kitchen")).toEqual(previousTransforms);
});

test("The corner handle resizes a magnet with one finger", async ({ page }) => {
  await openApp(page, SHARED_MAGNET);
  await openBoard(page, "Kitchen");
  const magnet = await getDisplayedPose(getBoardMagnets(page));
  await getBoardMagnets(page).tap();
  const handle = page.getByTestId("selection-handle");
  const { x, y } = await getDisplayedPose(handle);

  await dragElement(handle, { x: (magnet.x - x) / 2, y: (magnet.y - y) / 2 });

  await expect
    .poll(() => listSavedTransforms(page, "Kitchen"))
    .toMatchObject([{ scale: expect.closeTo(magnet.scale / 2) }]);
});
