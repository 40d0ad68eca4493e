import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "@rivalry/testing/chromium";

export default defineConfig({
  testDir: "e2e",
  tsconfig: "./tsconfig.json",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
  },
});
