import type { Page } from "@playwright/test";

import { defineScreenStates } from "../support/defineScreenStates";
import { deleteLatestGameRemotely } from "../support/devPanel";

async function openRecap(page: Page) {
  await page.getByRole("button", { name: "Full recap" }).click();
  await page.getByRole("heading", { name: "Hammer" }).waitFor();
}

function pressRecapButton(name: string | RegExp) {
  return async (page: Page) => {
    await openRecap(page);
    await page.getByRole("button", { name }).click();
  };
}

defineScreenStates("recap", [
  { name: "win", scenario: "finishedGame", navigate: openRecap },
  { name: "unnamed", scenario: "singleGame", navigate: openRecap },
  { name: "long-text", scenario: "longText", navigate: openRecap },
  { name: "explanation", scenario: "finishedGame", navigate: pressRecapButton(/^Steal defence/) },
  { name: "delete", scenario: "finishedGame", navigate: pressRecapButton("Delete game") },
  {
    name: "deleted-elsewhere",
    scenario: "finishedGame",
    async navigate(page) {
      await openRecap(page);
      await deleteLatestGameRemotely(page);
      await page.getByText("This game was deleted").waitFor();
    },
  },
]);
