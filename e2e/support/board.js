import { openTab, queryRows, tapControl, waitForOverlaysClosed } from "./app";
import { startGesture } from "./touch";

export function getBoardMagnets(page, name) {
  return page.getByTestId("board-canvas").getByRole("button", { name });
}

export async function openBoard(page, name) {
  await openTab(page, "Boards");
  await tapControl(page, new RegExp(`^${name}, `));
  await page.getByRole("heading", { name }).waitFor();
}

export async function createBoard(page, name) {
  await tapControl(page, "New board");
  await page.getByRole("textbox", { name: "Board name" }).fill(name);
  await tapControl(page, "Create");
  await waitForOverlaysClosed(page);
}

/** Returns the centre on the page, the scale and the rotation in degrees that `locator` shows. */
export function getDisplayedPose(locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const { m11, m12 } = new DOMMatrix(getComputedStyle(element).transform);
    const rotation = (Math.atan2(m12, m11) * 180) / Math.PI;
    return { x: x + width / 2, y: y + height / 2, scale: Math.hypot(m11, m12), rotation };
  });
}

export function listSavedTransforms(page, boardName) {
  return queryRows(
    page,
    `SELECT magnetId, x, y, scale, rotation, z FROM placements JOIN boards ON boards.id = boardId
     WHERE name = '${boardName}' AND placements.deleted = 0 ORDER BY magnetId`,
  );
}

async function performGesture(page, getTouchPoints) {
  const endGesture = await startGesture(page, getTouchPoints);
  await endGesture();
}

export async function dragElement(locator, offset) {
  const { x, y } = await getDisplayedPose(locator);
  await performGesture(locator.page(), (fraction) => [
    { x: x + offset.x * fraction, y: y + offset.y * fraction },
  ]);
}

/** Spreads two fingers around the element's centre by `factor` while turning them by `degrees`. */
export async function pinchElement(locator, { factor = 1, degrees = 0, startRadius = 30 }) {
  const { x, y } = await getDisplayedPose(locator);
  await performGesture(locator.page(), (fraction) => {
    const radius = startRadius * (1 + (factor - 1) * fraction);
    const angle = (degrees * fraction * Math.PI) / 180;
    return [-radius, radius].map((offset, id) => ({
      id,
      x: x + offset * Math.cos(angle),
      y: y + offset * Math.sin(angle),
    }));
  });
}
