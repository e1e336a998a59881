const { defineConfig } = require("@playwright/test");
const which = require("which");

const PORT = process.env.PREVIEW_PORT ?? "8081";
const BASE_URL = `http://localhost:${PORT}`;

module.exports = defineConfig({
  outputDir: "output/playwright",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  globalSetup: "./e2e/support/buildBundle.js",
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      // Phones do not hint fonts, and hinting changes where lines break.
      args: ["--font-render-hinting=none"],
    },
  },
  projects: [
    {
      name: "e2e",
      testDir: "e2e",
      testMatch: "*.spec.js",
      // The other tours already scan its screens with axe.
      testIgnore: "screens/languages.spec.js",
    },
    {
      name: "screenshots",
      testDir: "e2e/screens",
      testMatch: "*.spec.js",
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `${BASE_URL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
