import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import {
  ALL_TIME_FILTER,
  flattenGameRecords,
  saveLeague,
  saveSeason,
  suggestSeason,
  sumGameCounts,
} from "@shotstone/domain";
import { buildGameRecords } from "@shotstone/domain/testing/buildGame";
import { createTestContext } from "@shotstone/domain/testing/createTestContext";
import { describe, expect, test } from "vitest";

import { saveGameCommand } from "../game/gameRepository";
import { saveRecords } from "../store/saveRecords";
import { listGameTotals } from "./cardAggregates";
import { getCard } from "./cardRepository";
import { sumGames } from "./gameSummaryRepository";

const context = createTestContext();
const SEASON = saveSeason(null, suggestSeason("2027-01-01"), context);
const PREVIOUS_SEASON = saveSeason(null, suggestSeason("2026-01-01"), context);
const LEAGUE = saveLeague(null, { name: "Open", seasonId: SEASON.id }, context);

/** Returns a game of one end, with one in-turn draw per entry of `results`. */
function createGame({ date = "2027-01-07", scorer = "us", points = 1, results = [], ...options }) {
  return buildGameRecords({
    ...options,
    ends: [{ scorer, points, shots: results.map((result) => `draw in ${result}`) }],
    context: createTestContext({ now: Date.parse(`${date}T18:00:00.000Z`) }),
  });
}

async function createStore(games) {
  const store = await openMemoryStore();
  const gameRecords = games.map(createGame).flatMap(flattenGameRecords);
  await saveRecords(store, () => [SEASON, PREVIOUS_SEASON, LEAGUE, ...gameRecords]);
  return store;
}

async function loadCard(games, filter = {}) {
  return getCard(await createStore(games), { ...ALL_TIME_FILTER, ...filter });
}

describe("the figures", () => {
  test("add up the final games only", async () => {
    const card = await loadCard([
      { results: ["perfect", "good"] },
      { scorer: "them", results: ["fair"], hammerFirstEnd: "them" },
      { results: ["miss"], isFinished: false },
    ]);

    expect(card.counts).toMatchObject({ wins: 1, losses: 1, drawInShots: 3, drawInPoints: 9 });
  });

  test("list the five latest games, newest first", async () => {
    const games = [1, 2, 3, 4, 5, 6].map((day) => ({ date: `2027-01-0${day}`, points: day }));

    const card = await loadCard(games);

    expect(card.latestGames.map((game) => game.pointsFor)).toEqual([6, 5, 4, 3, 2]);
  });

  test("plot the games that have shots, oldest first", async () => {
    const card = await loadCard([
      { date: "2027-01-03", results: ["miss"] },
      { date: "2027-01-02" },
      { date: "2027-01-01", results: ["good"] },
    ]);

    expect(card.trend.points.map((point) => point.percent)).toEqual([75, 0]);
  });

  test("split the record by first hammer", async () => {
    const card = await loadCard([{}, {}, { hammerFirstEnd: "them", scorer: "them" }]);

    expect(card.firstHammerSplits).toMatchObject([
      { value: "us", counts: { wins: 2, losses: 0 } },
      { value: "them", counts: { wins: 0, losses: 1 } },
    ]);
  });

  test("split the games that have a position, in throwing order", async () => {
    const card = await loadCard([
      { details: { position: "fourth" }, scorer: "them", results: ["poor"] },
      { details: { position: "lead" }, results: ["perfect"] },
      { results: ["miss"] },
    ]);

    expect(card.positionSplits).toMatchObject([
      { value: "lead", counts: { wins: 1, drawInPoints: 4 } },
      { value: "fourth", counts: { losses: 1, drawInPoints: 1 } },
    ]);
  });

  test("compare a season with the previous one", async () => {
    const games = [{ results: ["good"] }, { date: "2026-01-07", results: ["fair"] }];

    const card = await loadCard(games, { seasonId: SEASON.id });

    expect(card.seasonChange).toEqual({ previousSeasonName: "2025–26", percentChange: 25 });
  });
});

describe("the filter", () => {
  test.each([
    ["season", { seasonId: PREVIOUS_SEASON.id }, { date: "2026-01-07" }],
    ["league", { leagueId: LEAGUE.id }, { details: { leagueId: LEAGUE.id } }],
    ["format", { gameFormat: "doubles" }, { gameFormat: "doubles" }],
  ])("applies a %s to every section", async (_, filter, matchingGame) => {
    const games = [
      { ...matchingGame, results: ["good"] },
      { scorer: "them", hammerFirstEnd: "them", results: ["miss"] },
    ];

    expect(await loadCard(games, filter)).toMatchObject({
      counts: { wins: 1, losses: 0 },
      latestGames: [{ result: "win" }],
      trend: { points: [{ percent: 75 }] },
      firstHammerSplits: [{ value: "us" }],
    });
  });

  test("defaults to the season of the latest game", async () => {
    const store = await createStore([{ date: "2026-01-07" }, { date: "2020-01-07" }]);

    const card = await getCard(store, null);

    expect(card.filter.seasonId).toBe(PREVIOUS_SEASON.id);
  });

  test("ignores a deleted season", async () => {
    const store = await createStore([{}]);
    await saveRecords(store, () => [{ ...SEASON, deleted: true }]);

    const card = await getCard(store, { ...ALL_TIME_FILTER, seasonId: SEASON.id });

    expect(card).toMatchObject({ filter: { seasonId: null }, counts: { wins: 1 } });
  });

  test("offers the formats when both were played", async () => {
    const card = await loadCard([{}, { gameFormat: "doubles" }], { gameFormat: "doubles" });

    expect(card.formatOptions).toEqual(["fours", "doubles"]);
  });

  test("ignores a format when only one was played", async () => {
    const card = await loadCard([{}], { gameFormat: "doubles" });

    expect(card).toMatchObject({ filter: { gameFormat: null }, counts: { wins: 1 } });
  });
});

describe("the stored totals", () => {
  const game = createGame({ gameFormat: "doubles", results: ["good", "miss"] });

  async function createStoreWithGame() {
    const store = await createStore([{ results: ["perfect"] }, { date: "2026-01-07" }]);
    await saveRecords(store, () => flattenGameRecords(game));
    return store;
  }

  function createCommandRunner(command) {
    return (store) => saveGameCommand(store, game.game.id, command);
  }

  test.each([
    ["an insert", (store) => saveRecords(store, () => flattenGameRecords(createGame({})))],
    ["a correction", createCommandRunner({ type: "deleteShot", shotId: game.shots[0].id })],
    [
      "a change of season",
      createCommandRunner({ type: "saveGameDetails", details: { seasonId: PREVIOUS_SEASON.id } }),
    ],
    ["a game delete", createCommandRunner({ type: "deleteGame" })],
    ["a season delete", (store) => saveRecords(store, () => [{ ...SEASON, deleted: true }])],
  ])("equal the sums of the games after %s", async (_, applyChange) => {
    const store = await createStoreWithGame();

    await applyChange(store);

    for (const seasonId of [null, SEASON.id, PREVIOUS_SEASON.id]) {
      const filter = { ...ALL_TIME_FILTER, seasonId };
      const totals = sumGameCounts(await listGameTotals(store, filter));
      expect(totals).toEqual(await sumGames(store, filter));
    }
  });

  test("offer no format once its only game is deleted", async () => {
    const store = await createStoreWithGame();

    await saveGameCommand(store, game.game.id, { type: "deleteGame" });

    expect((await getCard(store, ALL_TIME_FILTER)).formatOptions).toEqual([]);
  });
});
