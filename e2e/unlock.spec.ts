import type { Page } from "@playwright/test";

import { selectDevOption, toggleDevSwitch } from "./support/devPanel";
import { expect, test } from "./support/test";
import { waitForStableDom } from "./support/waitForStableDom";

const UNSUCCESSFUL_OUTCOMES = [
  { outcome: "Pending", expectedMessage: "Your purchase is waiting for approval." },
  { outcome: "Cancelled", expectedMessage: "Purchase cancelled. You weren’t charged." },
  { outcome: "Failed", expectedMessage: "The purchase didn’t go through." },
];

async function purchaseWithOutcome(page: Page, outcome: string): Promise<void> {
  await selectDevOption(page, "Next purchase", outcome);
  await page.getByRole("button", { name: "Unlock for $9.99" }).click();
}

test.beforeEach(({ openScenario }) => openScenario("locked"));

test("a purchase shows the tabs", async ({ page }) => {
  await purchaseWithOutcome(page, "Purchased");

  await expect(page.getByRole("tab")).toHaveCount(4);
});

for (const { outcome, expectedMessage } of UNSUCCESSFUL_OUTCOMES) {
  test(`a ${outcome.toLowerCase()} purchase is explained and unlocks nothing`, async ({ page }) => {
    await purchaseWithOutcome(page, outcome);

    await expect(page.getByRole("alert")).toContainText(expectedMessage);
    await expect(page.getByRole("tab")).toHaveCount(0);
  });
}

test("a pending purchase unlocks the app when it is approved", async ({ page }) => {
  await purchaseWithOutcome(page, "Pending");

  await toggleDevSwitch(page, "Unlocked");

  await expect(page.getByRole("tab")).toHaveCount(4);
});

test("restoring an earlier purchase shows the tabs", async ({ page }) => {
  await toggleDevSwitch(page, "Earlier purchase");

  await page.getByRole("button", { name: "Restore purchase" }).click();

  await expect(page.getByRole("tab")).toHaveCount(4);
});

test("restoring without an earlier purchase says that none was found", async ({ page }) => {
  await page.getByRole("button", { name: "Restore purchase" }).click();

  await expect(page.getByRole("alert")).toContainText("No earlier purchase was found.");
});

test("a pending purchase is still shown after a tablet is rotated", async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await purchaseWithOutcome(page, "Pending");
  await page.getByRole("alert").waitFor();

  await page.setViewportSize({ width: 1180, height: 820 });
  await waitForStableDom(page);

  await expect(page.getByRole("alert")).toContainText("Your purchase is waiting for approval.");
});
