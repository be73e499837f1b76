import type { Locator, Page } from "@playwright/test";

/** The phone app or the watch simulator, which label their scoring controls alike. */
type Scope = Page | Locator;

export function pressButton(scope: Scope, name: string | RegExp): Promise<void> {
  return scope.getByRole("button", { name, exact: true }).click();
}

/** `shot` is written "Draw, in-turn, good", which is how the label of its third tap starts. */
export async function logShot(scope: Scope, shot: string): Promise<void> {
  const [call, turn] = shot.split(", ");
  for (const taps of [call, `${call}, ${turn}`, shot]) {
    await pressButton(scope, new RegExp(`^${taps}($|[.])`));
  }
}

/** `score` is written "Us 2", "Them 1" or "Blank". */
export async function enterEndScore(scope: Scope, score: string): Promise<void> {
  if (score === "Blank") return pressButton(scope, "Blank end");

  const [side, points] = score.split(" ");
  await scope.getByLabel(`${side}`, { exact: true }).click();
  await scope.getByLabel(new RegExp(`^${points} points?$`)).click();
  await pressButton(scope, "Save");
}

export async function scoreEnds(scope: Scope, scores: string[]): Promise<void> {
  for (const score of scores) {
    await pressButton(scope, "End score");
    await enterEndScore(scope, score);
  }
}

export async function startPhoneGame(page: Page, hammer: "Us" | "Them"): Promise<void> {
  await pressButton(page, "Keep score on this phone");
  await pressButton(page, new RegExp(`^${hammer}, .* hammer`));
  await page.getByRole("button", { name: "End score" }).waitFor();
}
