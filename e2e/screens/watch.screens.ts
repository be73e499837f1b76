import path from "node:path";

import { defineScreenStates } from "../support/defineScreenStates";
import { test } from "../support/test";
import { waitForStableDom } from "../support/waitForStableDom";
import { openWatch, SIDE_BY_SIDE_VIEWPORT } from "../support/watch";

const CROWN_TO_MAXIMUM = Array(6).fill("Turn the crown up");

type WatchState = [name: string, controlNames: (string | RegExp)[], expectedText: string];

/** By scenario: each state, with the controls that lead to it from the previous one. */
const SEQUENCES: Record<string, WatchState[]> = {
  firstLaunch: [
    ["sync-question", [], "Sync with iCloud?"],
    ["home-sync-off", ["Not now"], "Sync is off"],
    ["hammer", ["Start Game"], "Who has the hammer?"],
    ["next-game", ["Fours · 8 ends"], "Next game"],
    ["discard", ["Back", /^Us,/, "Finish game"], "Discard game"],
  ],
  finishedGame: [
    ["home", [], "Last game"],
    ["settings", [/^Settings/], "Haptics"],
    ["button-size", [/^Button size/], "Larger"],
    ["name", ["OK", /^Name/], "Your name"],
    ["face-no-game", ["Watch face"], "No game in progress"],
  ],
  liveGame: [
    ["turn", ["Draw"], "Out"],
    ["result", ["Draw, in-turn"], "Perfect"],
    ["call", ["Draw, in-turn, good"], "End score"],
    ["finish", ["Finish game"], "Score end"],
    ["scorer", ["Score end"], "Blank"],
    ["points", ["Us", "2 points"], "Save"],
    ["menu", ["Save", "More"], "More"],
    ["edit", ["Edit"], "End 7"],
    ["edit-shot", ["Hit · Out Perfect"], "Delete shot"],
    ["edit-end", ["Back", /^End 5/], "Add shot"],
    ["delete-end", ["Delete end"], "Cancel"],
    ["call-large", ["Cancel", "Back", "Back", ...CROWN_TO_MAXIMUM], "1.6×"],
    ["result-large", ["Hit", "Hit, out-turn"], "Perfect"],
    ["last-end", [/fair$/, "End score", "Blank end", "End score", "Blank end"], "Extra end"],
    ["face", ["Watch face"], "US 7"],
  ],
  idleGame: [["idle", [], "Resume"]],
};

defineScreenStates("watch", [{ name: "panel", scenario: "liveGame", navigate: openWatch }]);

for (const [scenario, sequence] of Object.entries(SEQUENCES)) {
  test(`watch-${scenario} is captured`, { tag: "@screenshots" }, async ({ page, openScenario }) => {
    await page.setViewportSize(SIDE_BY_SIDE_VIEWPORT);
    await openScenario(scenario);
    const watch = await openWatch(page);
    const panel = page.getByRole("complementary");

    for (const [stateName, controlNames, expectedText] of sequence) {
      await watch.getByText(/^Shot \d/).waitFor({ state: "hidden" });
      for (const name of controlNames) {
        const button = panel.getByRole("button", { name, exact: true });
        await button.or(panel.getByRole("switch", { name })).click();
      }
      await panel.getByText(expectedText, { exact: true }).waitFor();
      await waitForStableDom(page);
      await watch.screenshot({
        path: path.join(__dirname, `../screenshots/watch-${stateName}.png`),
      });
    }
  });
}
