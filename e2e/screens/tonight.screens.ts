import type { Page } from "@playwright/test";

import { defineScreenStates } from "../support/defineScreenStates";
import { toggleDevSwitch } from "../support/devPanel";
import { startPhoneGame } from "../support/scoring";

function waitForText(text: string | RegExp) {
  return (page: Page) => page.getByText(text).waitFor();
}

defineScreenStates("tonight", [
  { name: "live", scenario: "liveGame", navigate: waitForText("End 6 of 8") },
  { name: "finished", scenario: "finishedGame", navigate: waitForText("season average") },
  { name: "unnamed", scenario: "singleGame", navigate: waitForText("Who did you play?") },
  { name: "empty", scenario: "noGames", navigate: waitForText("No game in progress.") },
  { name: "sync-off", scenario: "syncOff", navigate: waitForText("Turn on sync") },
  { name: "offline", scenario: "offline", navigate: waitForText("Offline – last updated") },
  { name: "no-account", scenario: "noAccount", navigate: waitForText("Sign in to your device") },
  { name: "idle", scenario: "idleGame", navigate: waitForText("Finish game") },
  { name: "stale", scenario: "staleGame", navigate: waitForText("Finish as a 5–3 win?") },
  {
    name: "first-sync",
    scenario: "newPhone",
    navigate: async (page) => {
      await toggleDevSwitch(page, "Slow cloud");
      await page.getByRole("button", { name: "Turn on sync" }).click();
      await page.getByText("Getting your games…").waitFor();
    },
  },
  {
    name: "scored-here",
    scenario: "finishedGame",
    navigate: async (page) => {
      await startPhoneGame(page, "Us");
      await page.getByLabel(/back$/i).click();
      await page.getByRole("button", { name: "Continue scoring" }).waitFor();
    },
  },
]);

defineScreenStates("app", [
  { name: "database-error", scenario: "databaseError", navigate: waitForText("Retry") },
]);
