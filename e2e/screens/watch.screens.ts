import path from "node:path";

import { defineScreenStates } from "../support/defineScreenStates";
import { test } from "../support/test";
import { waitForStableDom } from "../support/waitForStableDom";
import { openWatch, SIDE_BY_SIDE_VIEWPORT } from "../support/watch";

const CROWN_TO_MAXIMUM = Array(6).fill("Turn the crown up");

/** By scenario: each screenshot's name, and the controls that lead to it from the previous one. */
const SEQUENCES: Record<string, Record<string, (string | RegExp)[]>> = {
  firstLaunch: {
    "sync-question": [],
    "home-sync-off": ["Not now"],
    hammer: ["Start Game"],
    "next-game": ["Fours · 8 ends"],
    discard: ["Back", /^Us,/, "Finish game"],
  },
  finishedGame: {
    home: [],
    settings: [/^Settings/],
    "button-size": [/^Button size/],
    name: ["OK", /^Name/],
    "face-no-game": ["Watch face"],
  },
  liveGame: {
    turn: ["Draw"],
    result: ["Draw, in-turn"],
    call: ["Draw, in-turn, good"],
    finish: ["Finish game"],
    scorer: ["Score end"],
    points: ["Us", "2 points"],
    menu: ["Save", /More$/],
    edit: ["Edit"],
    "edit-shot": ["Hit · Out Perfect"],
    "edit-end": ["Back", /^End 5/],
    "delete-end": ["Delete end"],
    "call-large": ["Cancel", "Back", "Back", ...CROWN_TO_MAXIMUM],
    "result-large": ["Hit", "Hit, out-turn"],
    "last-end": ["Hit, out-turn, fair", "End score", "Blank end", "End score", "Blank end"],
    face: ["Watch face"],
  },
  idleGame: { idle: [] },
};

defineScreenStates("watch", [{ name: "panel", scenario: "liveGame", navigate: openWatch }]);

for (const [scenario, sequence] of Object.entries(SEQUENCES)) {
  test(`watch-${scenario} is captured`, { tag: "@screenshots" }, async ({ page, openScenario }) => {
    await page.setViewportSize(SIDE_BY_SIDE_VIEWPORT);
    await openScenario(scenario);
    const watch = await openWatch(page);
    const panel = page.getByRole("complementary");

    for (const [stateName, controlNames] of Object.entries(sequence)) {
      await watch.getByText(/^Shot \d/).waitFor({ state: "hidden" });
      for (const name of controlNames) {
        const button = panel.getByRole("button", { name, exact: true });
        await button.or(panel.getByRole("switch", { name })).click();
      }
      await waitForStableDom(page);
      await watch.screenshot({
        path: path.join(__dirname, `../screenshots/watch-${stateName}.png`),
      });
    }
  });
}
