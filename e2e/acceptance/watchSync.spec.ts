import { logShot, pressButton, scoreEnds } from "../support/scoring";
import { expect, openTab, test } from "../support/test";
import {
  finishWatchGame,
  openWatch,
  SIDE_BY_SIDE_VIEWPORT,
  startWatchGame,
} from "../support/watch";

const END_SCORES = ["Us 2", "Them 1", "Blank", "Us 1", "Us 1", "Them 3", "Us 2", "Them 1"];

test.use({ viewport: SIDE_BY_SIDE_VIEWPORT });

test("acceptance 5: a game logged in airplane mode reaches Games with all its shots", async ({
  page,
  openScenario,
}) => {
  test.slow();
  await openScenario("noGames");
  await openTab(page, "Games");
  const watch = await openWatch(page);
  const airplaneSwitch = page.getByRole("switch", { name: "Airplane mode" });
  await airplaneSwitch.click();
  await startWatchGame(watch, "Us");
  for (const score of END_SCORES) {
    await logShot(watch, "Draw, in-turn, perfect");
    await logShot(watch, "Hit, out-turn, fair");
    await scoreEnds(watch, [score]);
  }
  await watch.getByRole("heading", { name: "Finish as a 6–5 win?" }).waitFor();
  await pressButton(watch, "Finish game");
  await expect(page.getByText("Games you track on your watch appear here.")).toBeVisible();

  await airplaneSwitch.click();

  await pressButton(page, /Win 6–5/);
  await expect(page.getByRole("img", { name: "Draws: 100%, 8 shots" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Hits: 50%, 8 shots" })).toBeVisible();
});

test("acceptance 6: a stone logged on the watch appears on Tonight without a refresh", async ({
  page,
  openScenario,
}) => {
  await openScenario("liveGame");
  const watch = await openWatch(page);

  await logShot(watch, "Hit, out-turn, poor");

  const openEnd = page.getByRole("group", { name: "End 6" });
  await expect(openEnd.getByRole("img", { name: "Hit, out-turn, poor" })).toBeVisible();
});

test("acceptance 11: with sync off, Tonight explains why and nothing is transmitted", async ({
  page,
  openScenario,
}) => {
  await openScenario("firstLaunch");
  await pressButton(page, "Not now");
  const watch = await openWatch(page);
  await pressButton(watch, "Not now");
  await startWatchGame(watch, "Us");
  await logShot(watch, "Draw, in-turn, good");
  await finishWatchGame(watch);

  await openTab(page, "Tonight");

  await expect(page.getByRole("heading", { name: "No game in progress." })).toBeVisible();
  await expect(page.getByText(/^Sync is off, so games from your watch/)).toBeVisible();
  await expect(page.getByText("0 calls", { exact: true })).toBeVisible();
});
