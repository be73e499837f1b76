import { expect, test } from "@playwright/test";

// Metro compiles on the first request. Making that request here keeps it out of the tests' timeouts.
test("the dev server builds the preview", async ({ page }) => {
  await page.goto("/?scenario=firstLaunch");

  await expect(page.getByRole("heading").first()).toBeVisible({ timeout: 90_000 });
});
