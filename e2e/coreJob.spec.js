import { openApp, openTab, restartApp, tapControl, waitForOverlaysClosed } from "./support/app";
import {
  createBoard,
  dragElement,
  getBoardMagnets,
  getDisplayedPose,
  listSavedTransforms,
  openBoard,
  pinchElement,
} from "./support/board";
import { chooseSample, waitForPreviews } from "./support/capture";
import { getField, getTiles } from "./support/library";
import { expect, test } from "./support/test";

test("Photographed magnets keep their arrangement on a board after a restart", async ({ page }) => {
  await openApp(page);
  await tapControl(page, "Start fresh");
  await tapControl(page, "Capture");
  await chooseSample(page, "Two magnets");
  await waitForPreviews(page, 2);
  await tapControl(page, "Save selected (2)");
  await getField(page, "Name").fill("Mount Fuji");
  await tapControl(page, "Done");

  await openTab(page, "Boards");
  await createBoard(page, "Fridge");
  await tapControl(page, "Choose magnets");
  await tapControl(page, "Select all");
  await tapControl(page, "Add 2 magnets");
  await waitForOverlaysClosed(page);

  const magnet = getBoardMagnets(page, "Mount Fuji");
  const startPose = await getDisplayedPose(magnet);
  await dragElement(magnet, { x: -40, y: 30 });
  await pinchElement(magnet, { factor: 1.5, degrees: 30 });
  await expect
    .poll(() => listSavedTransforms(page, "Fridge"))
    .toContainEqual(expect.objectContaining({ rotation: expect.closeTo(30, 1) }));

  await restartApp(page);

  await expect(getTiles(page)).toHaveCount(2);
  await openBoard(page, "Fridge");
  await expect(getBoardMagnets(page)).toHaveCount(2);
  expect(await getDisplayedPose(magnet)).toEqual({
    x: expect.closeTo(startPose.x - 40, 0),
    y: expect.closeTo(startPose.y + 30, 0),
    scale: expect.closeTo(startPose.scale * 1.5),
    rotation: expect.closeTo(30, 1),
  });
});
