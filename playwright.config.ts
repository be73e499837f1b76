import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/findChromium";

const port = process.env.E2E_PORT ?? "8081";
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Toronto",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
  projects: [
    { name: "bundle", testMatch: "support/buildBundle.ts", timeout: 600_000 },
    { name: "flows", testMatch: "*.spec.ts", dependencies: ["bundle"] },
    {
      name: "accessibility",
      testMatch: "*.screens.ts",
      grep: /@accessibility/,
      dependencies: ["bundle"],
    },
    {
      name: "screenshots",
      testMatch: "*.screens.ts",
      grep: /@screenshots/,
      dependencies: ["bundle"],
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
