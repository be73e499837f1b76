import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { reviseRecord } from "@shotstone/domain";
import { createTestContext } from "@shotstone/domain/testing/createTestContext";
import { describe, expect, test } from "vitest";

import { saveTestGames } from "../../testing/saveTestGames";
import { getGame } from "../game/gameRepository";
import { getGamesPage } from "../history/gameListRepository";
import { sumResultsBySeasonAndLeague } from "../history/resultCountRepository";
import { loadSeasonsAndLeagues } from "../store/loadSeasonsAndLeagues";
import { loadGameRecords } from "../store/recordRepository";
import { mergeRecords } from "../store/saveRecords";
import { upsertLeague } from "./leagueRepository";
import { removeSeason, upsertSeason } from "./seasonRepository";

const SEASON = { name: "2026–27", startDate: "2026-10-01", endDate: "2027-03-31" };

async function createSeason() {
  const store = await openMemoryStore();
  return { store, seasonId: await upsertSeason(store, null, SEASON) };
}

async function countSeasonGames(store, seasonId) {
  return (await getGamesPage(store, { seasonId })).games.length;
}

test("a renamed season keeps its id", async () => {
  const { store, seasonId } = await createSeason();

  await upsertSeason(store, seasonId, { ...SEASON, name: "Winter" });

  const { seasons } = await loadSeasonsAndLeagues(store.database);
  expect(seasons).toEqual([{ ...SEASON, id: seasonId, name: "Winter" }]);
});

test("a season's record counts its final games", async () => {
  const { store, seasonId } = await createSeason();

  await saveTestGames(store, [{ result: "win" }, { result: "tie" }, { isFinished: false }]);

  expect(await sumResultsBySeasonAndLeague(store)).toEqual({
    [seasonId]: { wins: 1, losses: 0, ties: 1 },
  });
});

describe("season by date", () => {
  test.each([
    ["2026-09-30T23:30", 0],
    ["2026-10-01T00:00", 1],
    ["2027-03-31T23:30", 1],
    ["2027-04-01T00:00", 0],
  ])("a game without details at %s local time adds %i to the season", async (start, expected) => {
    const { store, seasonId } = await createSeason();

    await saveTestGames(store, [{ start }]);

    expect(await countSeasonGames(store, seasonId)).toBe(expected);
  });

  test("a game saved with no season stays out", async () => {
    const { store, seasonId } = await createSeason();

    await saveTestGames(store, [{ details: { seasonId: null } }]);

    expect(await countSeasonGames(store, seasonId)).toBe(0);
  });

  test("renaming a season leaves out a game saved with no season", async () => {
    const { store, seasonId } = await createSeason();
    await saveTestGames(store, [{ details: { seasonId: null } }]);

    await upsertSeason(store, seasonId, { ...SEASON, name: "Winter" });

    expect(await countSeasonGames(store, seasonId)).toBe(0);
  });

  test.each([
    ["without details", undefined],
    ["with details", { opponent: "Berg" }],
  ])("extending a season takes in a game %s on an added date", async (_description, details) => {
    const { store, seasonId } = await createSeason();
    await saveTestGames(store, [{ start: "2026-09-15T19:00", details }]);

    await upsertSeason(store, seasonId, { ...SEASON, startDate: "2026-09-01" });

    expect(await countSeasonGames(store, seasonId)).toBe(1);
  });
});

describe("creating a season", () => {
  test.each([
    ["2026-09-30T23:30", 0],
    ["2026-10-01T00:00", 1],
  ])("after a game at %s was saved with no season adds %i to it", async (start, expected) => {
    const store = await openMemoryStore();
    await saveTestGames(store, [{ start, details: { opponent: "Berg" } }]);

    const seasonId = await upsertSeason(store, null, SEASON);

    expect(await countSeasonGames(store, seasonId)).toBe(expected);
  });

  test("does not overwrite notes that another device has not sent yet", async () => {
    const store = await openMemoryStore();
    const [gameId] = await saveTestGames(store, [{ details: { opponent: "Berg" } }]);
    const [{ details }] = await loadGameRecords(store.database, [gameId]);
    const editTime = Date.parse(details.updatedAt) + 1000;
    const edit = reviseRecord(details, { notes: "Keen ice" }, createTestContext({ now: editTime }));
    store.clock.setTime(editTime + 1000);
    await upsertSeason(store, null, SEASON);

    await store.database.runTransaction((transaction) => mergeRecords(transaction, [edit]));

    expect((await getGame(store, gameId)).details.notes).toBe("Keen ice");
  });

  test("leaves a game in the season that it was saved with", async () => {
    const { store, seasonId } = await createSeason();
    await saveTestGames(store, [{ details: { seasonId } }]);

    await upsertSeason(store, null, { ...SEASON, name: "Winter" });

    expect(await countSeasonGames(store, seasonId)).toBe(1);
  });
});

describe("deleting a season", () => {
  test("keeps its games, each with no season", async () => {
    const { store, seasonId } = await createSeason();
    await saveTestGames(store, [{ details: { seasonId } }, { details: { seasonId } }, {}]);

    await removeSeason(store, seasonId);

    const { games } = await getGamesPage(store, {});
    expect(games.map((game) => game.seasonId)).toEqual([null, null, null]);
  });

  test("rewrites no record of a game", async () => {
    const { store, seasonId } = await createSeason();
    const gameIds = await saveTestGames(store, [{ details: { seasonId } }]);
    const recordsBefore = await loadGameRecords(store.database, gameIds);

    await removeSeason(store, seasonId);

    expect(await loadGameRecords(store.database, gameIds)).toEqual(recordsBefore);
  });

  test("keeps its leagues, with no season", async () => {
    const { store, seasonId } = await createSeason();
    const leagueId = await upsertLeague(store, null, { name: "Open", seasonId });

    await removeSeason(store, seasonId);

    expect(await loadSeasonsAndLeagues(store.database)).toEqual({
      seasons: [],
      leagues: [{ id: leagueId, name: "Open", seasonId: null }],
    });
  });
});
