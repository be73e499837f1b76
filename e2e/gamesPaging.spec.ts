import type { Page } from "@playwright/test";

import { getGameRows } from "./support/games";
import { expect, openTab, test } from "./support/test";
import { waitForStableDom } from "./support/waitForStableDom";

/** Less than the list's height, so that a step passes no row. */
const SCROLL_STEP = 1500;

test.use({ viewport: { width: 390, height: 1900 } });

/** Scrolls until the list stops moving, and returns the number of different games it rendered. */
async function countGamesWhileScrolling(page: Page, step: number): Promise<number> {
  const rowTexts = new Set<string>();
  let hasMoved = true;
  while (hasMoved) {
    await waitForStableDom(page);
    for (const text of await getGameRows(page).allTextContents()) rowTexts.add(text);
    hasMoved = await page.getByTestId("game-list").evaluate((list, deltaY) => {
      const previousTop = list.scrollTop;
      list.scrollTop += deltaY;
      return list.scrollTop !== previousTop;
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
