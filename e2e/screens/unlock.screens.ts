import type { Page } from "@playwright/test";

import { defineScreenStates } from "../support/defineScreenStates";
import { selectDevOption, toggleDevSwitch } from "../support/devPanel";

function startPurchase(page: Page): Promise<void> {
  return page.getByRole("button", { name: "Unlock for $9.99" }).click();
}

defineScreenStates("unlock", [
  {
    name: "offer",
    scenario: "locked",
    navigate: (page) => page.getByText("games are waiting for you").waitFor(),
  },
  {
    name: "sync-off-store-offline",
    scenario: "firstLaunch",
    async navigate(page) {
      await toggleDevSwitch(page, "Unlocked");
      await toggleDevSwitch(page, "Store offline");
      await page.getByRole("button", { name: "Not now" }).click();
      await page.getByText("The store can’t be reached").waitFor();
    },
  },
  {
    name: "purchasing",
    scenario: "locked",
    async navigate(page) {
      await toggleDevSwitch(page, "Slow store");
      await startPurchase(page);
      await page.getByText("Purchasing…").waitFor();
    },
  },
  ...["Pending", "Cancelled", "Failed"].map((outcome) => ({
    name: outcome.toLowerCase(),
    scenario: "locked",
    async navigate(page: Page) {
      await selectDevOption(page, "Next purchase", outcome);
      await startPurchase(page);
      await page.getByRole("alert").waitFor();
    },
  })),
  {
    name: "nothing-to-restore",
    scenario: "locked",
    async navigate(page) {
      await page.getByRole("button", { name: "Restore purchase" }).click();
      await page.getByRole("alert").waitFor();
    },
  },
]);
