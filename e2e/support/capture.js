import { tapControl } from "./app";
import { expect } from "./test";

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
export async function startDrag(page, start, end) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", [start]);
  for (const fraction of [0.02, 0.25, 0.5, 0.75, 1]) {
    const x = start.x + (end.x - start.x) * fraction;
    const y = start.y + (end.y - start.y) * fraction;
    await sendTouch("touchMove", [{ x, y }]);
  }
  return () => sendTouch("touchEnd", []);
}
