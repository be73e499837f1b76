import { expect, test } from "vitest";

import { buildShootingTrend } from "./shootingTrend";

/** Returns one game of 25 shots a day, so that its points equal its percentage. */
function createGames(percents) {
  return percents.map((points, index) => ({
    startedAt: new Date(Date.UTC(2020, 0, 1 + index)).toISOString(),
    shotCount: 25,
    points,
  }));
}

test("no games give no points", () => {
  expect(buildShootingTrend([])).toEqual({ gamesPerPoint: 1, points: [] });
});

test("each game is one point", () => {
  const { points } = buildShootingTrend(createGames([30, 80]));

  expect(points).toMatchObject([
    { startedAt: "2020-01-01T00:00:00.000Z", percent: 30 },
    { startedAt: "2020-01-02T00:00:00.000Z", percent: 80 },
  ]);
});

test("the average covers the latest five games", () => {
  const { points } = buildShootingTrend(createGames([100, 40, 40, 40, 40, 40]));

  expect(points.map((point) => point.averagePercent)).toEqual([100, 70, 60, 55, 52, 40]);
});

test("the average adds counts instead of averaging percentages", () => {
  const { points } = buildShootingTrend([
    { startedAt: "2020-01-01T00:00:00.000Z", shotCount: 1, points: 4 },
    { startedAt: "2020-01-02T00:00:00.000Z", shotCount: 9, points: 0 },
  ]);

  expect(points[1].averagePercent).toBe(10);
});

test.each([
  { gameCount: 60, pointCount: 60, gamesPerPoint: 1 },
  { gameCount: 61, pointCount: 31, gamesPerPoint: 2 },
  { gameCount: 2000, pointCount: 59, gamesPerPoint: 34 },
])("$gameCount games make $pointCount points", ({ gameCount, pointCount, gamesPerPoint }) => {
  const trend = buildShootingTrend(createGames(Array(gameCount).fill(50)));

  expect([trend.points.length, trend.gamesPerPoint]).toEqual([pointCount, gamesPerPoint]);
});

test("grouped points include the first and the last game", () => {
  const { points } = buildShootingTrend(createGames([0, ...Array(118).fill(50), 100]));

  expect([points[0].percent, points.at(-1).percent]).toEqual([25, 75]);
});
