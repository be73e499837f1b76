import type { Page } from "@playwright/test";

import { defineScreenStates } from "../support/defineScreenStates";
import { openCardShare, openGameShare } from "../support/share";

async function openAnonymousGameShare(page: Page) {
  await openGameShare(page);
  await page.getByRole("switch", { name: "Hide opponent" }).click();
  await page.getByRole("switch", { name: "Hide my name" }).click();
}

defineScreenStates("share", [
  { name: "game", scenario: "finishedGame", navigate: openGameShare },
  { name: "game-hidden", scenario: "finishedGame", navigate: openAnonymousGameShare },
  { name: "game-long-text", scenario: "longText", navigate: openGameShare },
  { name: "game-no-shots", scenario: "scoreOnly", navigate: openGameShare },
  { name: "card", scenario: "finishedGame", navigate: openCardShare },
  { name: "card-unnamed", scenario: "singleGame", navigate: openCardShare },
  { name: "card-no-shots", scenario: "scoreOnly", navigate: openCardShare },
  { name: "card-long-text", scenario: "longText", navigate: openCardShare },
]);
