import { tapControl } from "./app";
import { expect } from "./test";
import { startGesture } from "./touch";

export function openCapture(page) {
  return tapControl(page, "Add magnets");
}

export async function chooseSample(page, label) {
  await tapControl(page, "Take a photo");
  await tapControl(page, label);
}

/** `file` is a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file) {
  await tapControl(page, "Choose from library");
  const fileChooser = page.waitForEvent("filechooser");
  await tapControl(page, "Choose a file");
  await (await fileChooser).setFiles(file);
}

export async function waitForPreviews(page, candidateCount) {
  const cards = page.getByRole("button", { name: /^Adjust magnet/ });
  await expect(cards).toHaveCount(candidateCount);
  await expect(cards.and(page.locator("[aria-busy=true]"))).toHaveCount(0);
}

/** Converts a point from 0 to 1 across Review's photo to page coordinates. */
export async function getPagePoint(page, { x, y }) {
  // Review ignores touches for a moment after its controls change.
  await expect(page.getByTestId("review")).toHaveCSS("pointer-events", "auto");
  const photo = page.getByRole("img", { name: "Your photo" });
  await (await photo.elementHandle()).waitForElementState("stable");
  const box = await photo.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export async function tapPhoto(page, photoPoints) {
  for (const photoPoint of photoPoints) {
    const { x, y } = await getPagePoint(page, photoPoint);
    await page.touchscreen.tap(x, y);
  }
}

export async function getHandleCenter(page, cornerName) {
  const handle = page.getByRole("button", { name: `${cornerName} corner` });
  await handle.tap({ trial: true });
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags one finger from `start` to `end`, and returns a function that lifts it. */
export function startDrag(page, start, end) {
  return startGesture(page, (fraction) => [
    { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
  ]);
}
