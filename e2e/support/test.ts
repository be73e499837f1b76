import { test as baseTest, expect, type Page } from "@playwright/test";

// The sample data is dated relative to the current time, so every test starts at the same instant.
const START_TIMESTAMP = "2027-01-08T01:00:00.000Z";
const STARTUP_TIMEOUT_MS = 90_000;

type Fixtures = {
  /** Loads the app with the dev scenario `name` and waits for its first screen. */
  openScenario: (name: string) => Promise<void>;
};

/** Playwright's `test`, which here also fails on any console error, warning or uncaught error. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, use) => {
    const messages: string[] = [];
    page.on("pageerror", (error) => messages.push(error.message));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) messages.push(message.text());
    });

    await page.clock.setSystemTime(START_TIMESTAMP);

    await use(page);

    expect(messages, "console errors and warnings").toEqual([]);
  },

  openScenario: async ({ page }, use) => {
    await use(async (name) => {
      await page.goto(`/?scenario=${name}`);
      await page.getByRole("heading").first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
    });
  },
});

export { expect };

export function openTab(
  page: Page,
  name: "Tonight" | "Games" | "Card" | "Settings",
): Promise<void> {
  return page.getByRole("tab", { name }).click();
}
