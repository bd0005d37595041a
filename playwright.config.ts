import { defineConfig } from "@playwright/test";
import { CHROMIUM_OPTIONS, PHONE } from "./dev/phoneBrowser";

export default defineConfig({
  testDir: "test/browser",
  tsconfig: "tsconfig.json",
  globalSetup: "./test/browser/exportFirst.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: CHROMIUM_OPTIONS,
    // Each test would download the whole app. Those of the release allow it.
    serviceWorkers: "block",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
