import { defineConfig } from "@playwright/test";
import { TEST_SUITE } from "./dev/emulators/suites.js";

export default defineConfig({
  testDir: "tests/browser",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${TEST_SUITE.ports.expo}`,
    viewport: { width: 390, height: 844 },
    locale: "it-IT",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
});
