import { openApp, queryRows, restartApp, tapControl } from "./support/app";
import { captureFridgeDoor, confirmDate, getField, getTiles } from "./support/library";
import { expect, test } from "./support/test";

const MAX_MOUNTED_TILE_COUNT = 60;
const SCROLL_STEP_COUNT = 20;
const LONG_PRESS_MS = 900;

async function setPlaceAndDate(page, magnetName, place, calendarDate) {
  await getTiles(page, magnetName).tap();
  await tapControl(page, "Edit");
  await getField(page, "Place").fill(place);
  await tapControl(page, /^Date/);
  await confirmDate(page, calendarDate);
  await tapControl(page, "Save");
  await tapControl(page, "Back");
}

function waitForTileAtCenter(page) {
  const hasTileAtCenter = (tiles) =>
    tiles.some(
      (tile) =>
        Math.abs(tile.getBoundingClientRect().top - window.innerHeight / 2) < tile.offsetHeight,
    );
  return expect.poll(() => getTiles(page).evaluateAll(hasTileAtCenter)).toBe(true);
}

/** Returns a function that resolves with the number of taps since this call. */
async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener("touchstart", () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test("Acceptance check 1: Empty library", async ({ page }) => {
  await openApp(page);

  await tapControl(page, "Start fresh");

  await expect(page.getByRole("heading", { name: "No magnets yet" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Capture" })).toBeVisible();
  await expect(page.getByText("0 / 20")).toBeVisible();
});

test("Acceptance check 10: Filtering", async ({ page }) => {
  await openApp(page, { magnets: 2 });
  await setPlaceAndDate(page, "Colosseum", "Rome", "2023-05-12");
  await setPlaceAndDate(page, "Amalfi lemons", "Kyoto", "2024-01-20");
  const monthHeadings = page.getByRole("heading", { name: /\d{4}$/ });

  await tapControl(page, "By month", "radio");
  await expect(monthHeadings).toHaveText(["January 2024", "May 2023"]);

  await page.getByRole("searchbox").fill("kyo");
  await expect(monthHeadings).toHaveText(["January 2024"]);
  await expect(getTiles(page)).toHaveText([/Kyoto/]);
});

test("a batch of 12 magnets gets its place and date in under ten taps", async ({ page }) => {
  await openApp(page, { magnets: 0 });
  await captureFridgeDoor(page);
  const getTapCount = await startTapCounter(page);

  await getField(page, "Place").tap();
  await page.keyboard.type("Lisbon");
  await tapControl(page, "Date");
  await confirmDate(page, "2009-08-14");
  await tapControl(page, "Use this place and date for all 12", "checkbox");
  await tapControl(page, "Done");

  await expect(page.getByText("12 / 20")).toBeVisible();
  expect(await getTapCount()).toBeLessThan(10);
  expect(await queryRows(page, "SELECT place, purchaseDate FROM magnets")).toEqual(
    Array(12).fill({ place: "Lisbon", purchaseDate: "2009-08-14" }),
  );
});

test("mounted tiles stay bounded while scrolling 5,000 magnets", async ({ page }) => {
  await openApp(page, { magnets: 5000, collector: true, offline: true });
  const mountedCounts = [];

  for (let step = 0; step <= SCROLL_STEP_COUNT; step += 1) {
    await page.getByTestId("magnet-grid").evaluate((grid, fraction) => {
      grid.scrollTop = grid.scrollHeight * fraction;
    }, step / SCROLL_STEP_COUNT);
    await waitForTileAtCenter(page);
    mountedCounts.push(await page.getByTestId("magnet-tile").count());
  }

  expect(Math.max(...mountedCounts)).toBeLessThanOrEqual(MAX_MOUNTED_TILE_COUNT);
});

test("the grid keeps its position and its tile count across an edit", async ({ page }) => {
  await openApp(page, { magnets: 300, collector: true, offline: true });
  const grid = page.getByTestId("magnet-grid");
  await getTiles(page).first().waitFor();
  await grid.evaluate((element) => (element.scrollTop = element.scrollHeight / 2));
  await waitForTileAtCenter(page);

  await grid.tap();
  await tapControl(page, "Edit");
  await getField(page, "Name").fill("Renamed");
  await tapControl(page, "Save");
  await tapControl(page, "Back");

  await expect(getTiles(page, "Renamed")).toBeInViewport();
  expect(await getTiles(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_TILE_COUNT);
});

test("a long press starts a selection with that magnet", async ({ page }) => {
  await openApp(page, { magnets: 2 });

  await getTiles(page, "Colosseum").click({ delay: LONG_PRESS_MS });

  await expect(getTiles(page, "Colosseum")).toBeChecked();
  await expect(page.getByRole("heading", { name: "1 selected" })).toBeVisible();
});

test("the action of No matches is in view on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { magnets: 1 });

  await page.getByRole("searchbox").fill("atlantis");

  await expect(page.getByRole("button", { name: "Show all magnets" })).toBeInViewport({ ratio: 1 });
});

test("Japanese composition continues past the name's length limit", async ({ page }) => {
  const prefix = "a".repeat(78);
  await openApp(page, { magnets: 1 });
  await getTiles(page).tap();
  await tapControl(page, "Edit");
  await getField(page, "Name").fill(prefix);

  const session = await page.context().newCDPSession(page);
  for (const text of ["と", "とうき", "とうきょう"]) {
    const caret = { selectionStart: text.length, selectionEnd: text.length };
    await session.send("Input.imeSetComposition", { text, ...caret });
  }
  await session.send("Input.insertText", { text: "東京" });

  await expect(getField(page, "Name")).toHaveValue(`${prefix}東京`);
});

for (const timezoneId of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("today is saved and shown as the same day after a restart", async ({ page }) => {
      await openApp(page, { magnets: 1 });
      await getTiles(page).tap();
      await tapControl(page, "Edit");
      await tapControl(page, "Clear date");

      const today = new Date().toLocaleDateString("en", {
        dateStyle: "long",
        timeZone: timezoneId,
      });
      await tapControl(page, "Today");
      await tapControl(page, "Save");
      await tapControl(page, "Back");
      await restartApp(page);

      await getTiles(page).tap();
      await expect(page.getByText(today)).toBeVisible();
    });
  });
}
