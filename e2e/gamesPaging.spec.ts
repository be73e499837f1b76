import type { Page } from "@playwright/test";

import { getGameRows } from "./support/games";
import { expect, openTab, test } from "./support/test";
import { waitForStableDom } from "./support/waitForStableDom";

/** Less than the list's height, so that a step passes no row. */
const SCROLL_STEP = 1500;
const MAX_STEP_COUNT = 100;
const GAME_COUNT = 400;

test.use({ viewport: { width: 390, height: 1900 } });

/** Scrolls until every game has been rendered, or for MAX_STEP_COUNT steps. Returns the game count. */
async function countGamesWhileScrolling(page: Page, step: number): Promise<number> {
  const rowTexts = new Set<string>();
  for (let index = 0; index < MAX_STEP_COUNT && rowTexts.size < GAME_COUNT; index += 1) {
    await waitForStableDom(page);
    for (const text of await getGameRows(page).allTextContents()) rowTexts.add(text);
    await page.getByTestId("game-list").evaluate((list, deltaY) => {
      list.scrollTop += deltaY;
    }, step);
  }
  return rowTexts.size;
}

test("no game is skipped in either direction of a list longer than its page limit", async ({
  page,
  openScenario,
}) => {
  test.slow();
  await openScenario("eightSeasons");
  await openTab(page, "Games");
  await getGameRows(page).first().waitFor();

  const downwardCount = await countGamesWhileScrolling(page, SCROLL_STEP);
  const upwardCount = await countGamesWhileScrolling(page, -SCROLL_STEP);

  expect({ downwardCount, upwardCount }).toEqual({ downwardCount: 400, upwardCount: 400 });
});
