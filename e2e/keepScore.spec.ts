import { doubleTapButton } from "./support/doubleTapButton";
import { logShot, pressButton, scoreEnds, startPhoneGame } from "./support/scoring";
import { expect, test } from "./support/test";

test("a whole game is scored on the phone with sync off", async ({ page, openScenario }) => {
  test.slow();
  await openScenario("syncOff");
  await startPhoneGame(page, "Us");

  for (const score of ["Us 2", "Them 1", "Blank", "Us 3", "Them 2", "Us 1", "Us 1", "Them 1"]) {
    await logShot(page, "Draw, out-turn, good");
    await scoreEnds(page, [score]);
  }
  await pressButton(page.getByRole("dialog", { name: "Finish as a 7–4 win?" }), "Finish game");

  await pressButton(page, "Full recap");
  await expect(page.getByRole("img", { name: "Total: Us 7, Them 4" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Draws: 75%, 8 shots" })).toBeVisible();
});

test.describe("during a game", () => {
  test.beforeEach(async ({ page, openScenario }) => {
    await openScenario("noGames");
    await startPhoneGame(page, "Them");
  });

  test("a reload loses no end or stone", async ({ page, openScenario }) => {
    await scoreEnds(page, ["Them 2"]);
    await logShot(page, "Hit, in-turn, fair");
    await page.getByLabel("1 stone this end").waitFor();

    await openScenario("noGames");

    await pressButton(page, "Continue scoring");
    await expect(page.getByLabel("1 stone this end")).toBeVisible();
    await expect(page.getByRole("img", { name: "Total: Us 0, Them 2" })).toBeVisible();
  });

  test("every control fits on a 320 × 568 phone", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await pressButton(page, /^Draw/);
    await pressButton(page, /^Draw, out-turn/);

    await expect(page.getByRole("img", { name: "Us: 0" })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("button", { name: "End score" })).toBeInViewport({ ratio: 1 });
  });

  test("a double tap on the turn and on the result logs only the chosen shot", async ({ page }) => {
    await pressButton(page, /^Hit/);

    await doubleTapButton(page, "Hit, out-turn");
    await doubleTapButton(page, "Hit, out-turn, fair");

    await pressButton(page, "Edit score");
    await expect(page.getByRole("button", { name: /-turn/ })).toHaveAccessibleName(
      "Fair Hit · Out-turn",
    );
  });

  test("a double tap on Undo last removes one shot", async ({ page }) => {
    await logShot(page, "Draw, in-turn, good");
    await logShot(page, "Hit, in-turn, miss");

    await doubleTapButton(page, "Undo last");

    await pressButton(page, "Edit score");
    await expect(page.getByRole("button", { name: /-turn/ })).toHaveAccessibleName(
      "Good Draw · In-turn",
    );
  });

  test("a double tap on Undo last in the middle of a shot removes no shot", async ({ page }) => {
    await logShot(page, "Draw, in-turn, good");
    await pressButton(page, /^Hit/);

    await doubleTapButton(page, "Undo last");

    await pressButton(page, "Edit score");
    await expect(page.getByRole("button", { name: /-turn/ })).toHaveAccessibleName(
      "Good Draw · In-turn",
    );
  });

  test("a double tap on Blank scores one end", async ({ page }) => {
    await pressButton(page, "End score");

    await doubleTapButton(page, "Blank end");

    await pressButton(page, "End score");
    await expect(page.getByRole("heading", { name: "End 2 · Who scored?" })).toBeVisible();
  });
});

test("the day's second game shows its result without scrolling", async ({ page, openScenario }) => {
  await openScenario("finishedGame");
  await startPhoneGame(page, "Us");
  await logShot(page, "Draw, out-turn, good");
  await scoreEnds(page, ["Us 2"]);

  await pressButton(page, "Finish game");
  await pressButton(page.getByRole("dialog"), "Finish game");

  await page.getByRole("button", { name: "Full recap" }).waitFor();
  await expect(page.getByRole("img", { name: "Us: 2", exact: true })).toBeInViewport({ ratio: 1 });
});
