import { openApp, queryRows, setSwitches, tapControl } from "../support/app";
import {
  chooseFile,
  chooseSample,
  getHandleCenter,
  getPagePoint,
  openCapture,
  startDrag,
  tapPhoto,
  waitForPreviews,
} from "../support/capture";
import { inspectScreen } from "../support/inspectScreen";
import { expect, test } from "../support/test";

/** Makes the next detection wait until it is cancelled. */
function suspendDetection(page) {
  return page.evaluate(() => {
    const { imageProcessor } = window.lodestonePreview.adapters;
    const { detectCandidates } = imageProcessor;
    imageProcessor.detectCandidates = async (photo, { signal }) => {
      imageProcessor.detectCandidates = detectCandidates;
      await new Promise((resolve) => signal.addEventListener("abort", resolve));
      return detectCandidates(photo, { signal });
    };
  });
}

test("Capture and manual marking", async ({ page }) => {
  await openApp(page, { magnets: 1, permissionDenied: true });
  await openCapture(page);
  await inspectScreen(page, "capture");
  await tapControl(page, "Take a photo");
  await inspectScreen(page, "capture-permission");
  await tapControl(page, "Open Settings");
  await chooseFile(page, { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("x") });
  await inspectScreen(page, "capture-bad-file");

  await suspendDetection(page);
  await tapControl(page, "Take a photo");
  await inspectScreen(page, "capture-chooser");
  await tapControl(page, "On the table");
  await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible();
  await inspectScreen(page, "capture-detecting");
  await tapControl(page, "Cancel");

  await chooseSample(page, "Empty tablecloth");
  await expect(page.getByText("No magnets found")).toBeVisible();
  await inspectScreen(page, "review-empty");
  await tapControl(page, "Mark 4 corners");
  await tapPhoto(page, [
    { x: 0.2, y: 0.2 },
    { x: 0.8, y: 0.25 },
    { x: 0.75, y: 0.8 },
  ]);
  await inspectScreen(page, "review-corners");
  await tapPhoto(page, [{ x: 0.65, y: 0.35 }]);
  await inspectScreen(page, "review-corners-refused");
});

test("Review", async ({ page }) => {
  await openApp(page, { magnets: 18 });
  await openCapture(page);
  await chooseSample(page, "On the table");
  await waitForPreviews(page, 5);
  await tapControl(page, "Magnet 2", "checkbox");
  await inspectScreen(page, "review");
  await tapControl(page, "Review tips");
  await inspectScreen(page, "review-help");
  await tapControl(page, "Close");
  await tapControl(page, "Back");
  await inspectScreen(page, "review-discard");
  await tapControl(page, "Keep editing");

  await tapControl(page, "Draw a rectangle");
  const start = await getPagePoint(page, { x: 0.13, y: 0.5 });
  const endDrag = await startDrag(page, start, await getPagePoint(page, { x: 0.45, y: 0.92 }));
  await inspectScreen(page, "review-rectangle");
  await setSwitches(page, { diskFull: true });
  await endDrag();
  await expect(page.getByText(/out of storage/)).toBeVisible();
  await inspectScreen(page, "review-storage-full");
  await setSwitches(page, { diskFull: false });
  await tapControl(page, "Save selected (4)");
  await expect(page.getByText("Saved 2 of 4")).toBeVisible();
  await inspectScreen(page, "review-limit");
});

test("Adjust", async ({ page }) => {
  await openApp(page, { magnets: 1 });
  await openCapture(page);
  await chooseSample(page, "Fridge door");
  await waitForPreviews(page, 12);
  await inspectScreen(page, "review-fridge");
  await tapControl(page, "Adjust magnet 3");
  await expect(page.getByRole("img", { name: "Cutout preview" })).toBeVisible();
  await inspectScreen(page, "adjust");

  const corner = await getHandleCenter(page, "Bottom left");
  const endDrag = await startDrag(page, corner, { x: corner.x + 8, y: corner.y - 18 });
  await inspectScreen(page, "adjust-magnifier");
  await endDrag();
  await tapControl(page, "Round", "radio");
  await inspectScreen(page, "adjust-round");
  const topLeft = await getHandleCenter(page, "Top left");
  const endCrossingDrag = await startDrag(page, topLeft, { x: corner.x + 120, y: corner.y + 30 });
  await endCrossingDrag();
  await inspectScreen(page, "adjust-crossed");
});

test("Re-crop", async ({ page }) => {
  await openApp(page, { magnets: 1, offline: true });
  const [{ name, originalPath }] = await queryRows(page, "SELECT * FROM magnets");
  await tapControl(page, new RegExp(name));
  await tapControl(page, "Re-crop");
  await expect(page.getByRole("button", { name: /^Adjust/ })).toHaveAttribute("aria-busy", "false");
  await inspectScreen(page, "recrop");

  await tapControl(page, "Back");
  await page.evaluate(
    (assetName) => window.lodestonePreview.adapters.assetStore.removeFile(assetName),
    originalPath,
  );
  await tapControl(page, "Re-crop");
  await expect(page.getByText(/isn’t on this phone yet/)).toBeVisible();
  await inspectScreen(page, "recrop-original-missing");
});
