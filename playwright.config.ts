import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./dev/chromium";

const PORT = 8123;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: "dot",
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
  },
  projects: [
    { name: "tests", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "e2e", testMatch: "screenshots.ts" },
    { name: "bench", testDir: "bench", testMatch: "screens.ts" },
  ],
  webServer: { command: `sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
});
