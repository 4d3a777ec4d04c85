import { defineConfig } from "@playwright/test";
import { CHROMIUM_LAUNCH_OPTIONS } from "./test/support/chromium.js";

export default defineConfig({
  testDir: "test",
  globalSetup: "./test/journeys/support/buildDevApp.js",
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions: CHROMIUM_LAUNCH_OPTIONS, actionTimeout: 20_000 },
  projects: [
    { name: "journeys", testMatch: "journeys/**/*.spec.js" },
    {
      name: "screenshots",
      testMatch: "screenshots/**/*.spec.js",
      timeout: 600_000,
    },
  ],
});
