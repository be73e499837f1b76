import type { Page } from "@playwright/test";

import { defineScreenStates } from "../support/defineScreenStates";
import { logShot, pressButton, scoreEnds, startPhoneGame } from "../support/scoring";

const IDLE_DURATION_MS = 75 * 60_000;

/** Plays into the third end, then presses each of `buttonNames`. */
async function playAndPress(page: Page, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await startPhoneGame(page, "Us");
  await scoreEnds(page, ["Us 2", "Them 1"]);
  await logShot(page, "Draw, in-turn, good");
  await page.getByLabel("1 stone this end").waitFor();
  await page.getByText("Shot 1").waitFor({ state: "hidden" });
  for (const name of buttonNames) await pressButton(page, name);
}

const NAVIGATIONS: Record<string, (page: Page) => Promise<void>> = {
  start: (page) => pressButton(page, "Keep score on this phone"),
  call: (page) => playAndPress(page),
  turn: (page) => playAndPress(page, /^Draw/),
  result: (page) => playAndPress(page, /^Draw/, /^Draw, out-turn/),
  finish: (page) => playAndPress(page, "Finish game"),
  "edit-live": (page) => playAndPress(page, "Edit score"),
  async "end-score"(page) {
    await playAndPress(page, "End score");
    await page.getByRole("radio", { name: "Us" }).click();
  },
  async discard(page) {
    await startPhoneGame(page, "Us");
    await pressButton(page, "Finish game");
  },
  async "last-end"(page) {
    await startPhoneGame(page, "Us");
    await scoreEnds(page, [...Array(7).fill("Blank"), "Us 2"]);
    await page.getByText("8 ends played").waitFor();
  },
  async "stone-warning"(page) {
    await startPhoneGame(page, "Us");
    for (const shot of Array(9).fill("Hit, in-turn, fair")) await logShot(page, shot);
    await page.getByRole("alert").waitFor();
    await page.getByText("Shot 9").waitFor({ state: "hidden" });
  },
  async idle(page) {
    await playAndPress(page);
    await page.clock.fastForward(IDLE_DURATION_MS);
    await page.reload();
    await pressButton(page, "Continue scoring");
  },
};

defineScreenStates(
  "scoring",
  Object.entries(NAVIGATIONS).map(([name, navigate]) => ({ name, scenario: "noGames", navigate })),
);
