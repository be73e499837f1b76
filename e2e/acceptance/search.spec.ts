import { getGameRows, searchGames } from "../support/games";
import { expect, openTab, test } from "../support/test";

test("acceptance 8: searching for a word in the notes lists only that game", async ({
  page,
  openScenario,
}) => {
  // The notes are "spiel final" against Granite Girls and "cold ice" against Team Okafor.
  await openScenario("twoGames");
  await openTab(page, "Games");
  await expect(getGameRows(page)).toHaveCount(2);

  await searchGames(page, "spiel");

  await expect(getGameRows(page)).toHaveText([/Granite Girls/]);
});
