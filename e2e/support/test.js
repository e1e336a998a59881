import { test as baseTest, expect } from "@playwright/test";

/** Returns an array that receives each console error and uncaught exception of `page`. */
export function collectPageErrors(page) {
  const pageErrors = [];
  page.on("pageerror", (error) => pageErrors.push(error.stack));
  page.on("console", (message) => {
    if (message.type() === "error") {
      pageErrors.push(message.text());
    }
  });
  return pageErrors;
}

/** Playwright's `test`, which also fails on any console error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = collectPageErrors(page);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
