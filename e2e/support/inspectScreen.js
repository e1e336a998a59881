import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./test";

const ANIMATION_DURATION_MS = 600;
const SMALL_VIEWPORT = { width: 320, height: 568 };

async function expectAccessible(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone scrolls by touch or by a screen reader's gesture, never by keyboard focus.
    .disableRules(["scrollable-region-focusable"])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}

/** In a browser, the safe-area frame is measured again only when a child of body ends a transition. */
async function resizeViewport(page, size) {
  await page.setViewportSize(size);
  await page.evaluate(() => {
    for (const element of document.body.children) {
      element.dispatchEvent(new Event("webkitTransitionEnd"));
    }
  });
}

async function saveScreenshots(page, name) {
  async function saveVariant(variant) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `output/screenshots/${variant}/${name}.png` });
  }
  const viewport = page.viewportSize();
  await saveVariant("light");
  await page.emulateMedia({ colorScheme: "dark" });
  await saveVariant("dark");
  await page.emulateMedia({ colorScheme: "light" });
  await resizeViewport(page, SMALL_VIEWPORT);
  await saveVariant("small");
  await resizeViewport(page, viewport);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/**
 * Marks a state of the app. `npm run screenshots` saves it in light, in dark and on a small phone;
 * `npm run test:e2e` scans it with axe.
 */
export function inspectScreen(page, name) {
  const isScreenshotRun = test.info().project.name === "screenshots";
  return isScreenshotRun ? saveScreenshots(page, name) : expectAccessible(page, name);
}
