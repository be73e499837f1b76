import { logShot, pressButton, scoreEnds } from "../support/scoring";
import { expect, test } from "../support/test";
import {
  finishWatchGame,
  openWatch,
  openWatchMenuItem,
  SIDE_BY_SIDE_VIEWPORT,
  startWatchGame,
} from "../support/watch";

test.use({ viewport: SIDE_BY_SIDE_VIEWPORT });

test("acceptance 1: three taps store one shot, fire a haptic and return to step 1", async ({
  page,
  openScenario,
}) => {
  await openScenario("firstLaunch");
  // In a browser, expo-haptics calls navigator.vibrate.
  const vibrations = await page.evaluateHandle(() => {
    const patterns = [];
    navigator.vibrate = (pattern) => patterns.push(pattern) > 0;
    return patterns;
  });
  const watch = await openWatch(page);
  await pressButton(watch, "Not now");
  await startWatchGame(watch, "Us");

  await logShot(watch, "Draw, in-turn, good");

  await expect(watch.getByRole("button", { name: "Hit", exact: true })).toBeVisible();
  expect(await vibrations.jsonValue()).toHaveLength(1);
  await openWatchMenuItem(watch, "Edit");
  await expect(watch.getByRole("button", { name: /^(Draw|Hit) ·/ })).toHaveAccessibleName(
    "Draw · In Good",
  );
});

test("acceptance 2: a steal leaves the hammer with Them and is marked in the recap", async ({
  page,
  openScenario,
}) => {
  await openScenario("noGames");
  const watch = await openWatch(page);
  await startWatchGame(watch, "Them");

  await scoreEnds(watch, ["Us 2"]);

  await expect(watch.getByLabel("End 2, Us 2, Them 0, They have the hammer")).toBeVisible();
  await finishWatchGame(watch);
  await pressButton(page, "Full recap");
  await expect(page.getByRole("img", { name: "End 1: Us 2 · Steal. Hammer: Them" })).toBeVisible();
});

test("acceptance 3: a blank end keeps the hammer and the score", async ({ page, openScenario }) => {
  await openScenario("noGames");
  const watch = await openWatch(page);
  await startWatchGame(watch, "Us");
  await scoreEnds(watch, ["Us 2", "Them 1"]);
  await expect(watch.getByLabel("End 3, Us 2, Them 1, We have the hammer")).toBeVisible();

  await scoreEnds(watch, ["Blank"]);

  await expect(watch.getByLabel("End 4, Us 2, Them 1, We have the hammer")).toBeVisible();
});

test("acceptance 4: Undo last leaves two of three shots and recomputes the statistics", async ({
  page,
  openScenario,
}) => {
  await openScenario("noGames");
  const watch = await openWatch(page);
  await startWatchGame(watch, "Us");
  await logShot(watch, "Draw, in-turn, perfect");
  await logShot(watch, "Hit, out-turn, fair");
  await logShot(watch, "Hit, in-turn, miss");
  await expect(page.getByLabel("Overall: 50%")).toBeVisible();

  await pressButton(watch, "Undo last");

  await expect(page.getByRole("group", { name: "End 1" }).getByRole("img")).toHaveCount(2);
  await expect(page.getByLabel("Overall: 75%")).toBeVisible();
});

test("acceptance 7: a perfect draw and a missed hit give 100%, 0% and 50% overall", async ({
  page,
  openScenario,
}) => {
  await openScenario("noGames");
  const watch = await openWatch(page);
  await startWatchGame(watch, "Us");
  await logShot(watch, "Draw, in-turn, perfect");
  await logShot(watch, "Hit, out-turn, miss");
  await finishWatchGame(watch);

  await pressButton(page, "Full recap");

  await expect(page.getByRole("img", { name: "Draws: 100%, 1 shot" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Hits: 0%, 1 shot" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Overall: 50%" })).toBeVisible();
});

test("acceptance 12: Save stays disabled until a count is chosen", async ({
  page,
  openScenario,
}) => {
  await openScenario("noGames");
  const watch = await openWatch(page);
  await startWatchGame(watch, "Us");
  await pressButton(watch, "End score");

  await pressButton(watch, "Us");

  await expect(watch.getByRole("button", { name: "Save" })).toBeDisabled();
});
