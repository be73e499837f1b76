import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import dayjs from "dayjs";
import { beforeEach, describe, expect, test } from "vitest";

import { saveTestGames } from "../../testing/saveTestGames";
import { saveGameCommand } from "../game/gameRepository";
import { findMatchingGameId, getGamesPage } from "./gameListRepository";

let store = await openMemoryStore();
beforeEach(async () => {
  store = await openMemoryStore();
});

/** Saves one game a day up to January 7, 2027, and returns their ids, newest first. */
function saveDailyGames(gameCount) {
  const games = Array.from({ length: gameCount }, (_, index) => ({
    start: dayjs("2027-01-07T19:00").subtract(index, "day").toISOString(),
  }));
  return saveTestGames(store, games);
}

const getIds = (page) => page.games.map((game) => game.id);

async function loadAllPages() {
  const pages = [await getGamesPage(store, {})];
  while (pages.at(-1).nextCursor)
    pages.push(await getGamesPage(store, {}, pages.at(-1).nextCursor));
  return pages;
}

describe("paging", () => {
  test.each([
    [0, [0]],
    [30, [30]],
    [31, [30, 1]],
    [60, [30, 30]],
  ])("%i games make pages of %j", async (gameCount, expectedSizes) => {
    await saveDailyGames(gameCount);

    const pages = await loadAllPages();

    expect(pages.map((page) => page.games.length)).toEqual(expectedSizes);
  });

  test("the pages list every game once, newest first", async () => {
    const ids = await saveDailyGames(70);

    expect((await loadAllPages()).flatMap(getIds)).toEqual(ids);
  });

  test("games with one start time are neither skipped nor repeated across pages", async () => {
    const ids = await saveTestGames(store, Array(35).fill({ start: "2027-01-07T12:00" }));

    expect((await loadAllPages()).flatMap(getIds).sort()).toEqual(ids.sort());
  });

  test("a cursor stays valid after its game is deleted", async () => {
    const ids = await saveDailyGames(32);
    const { nextCursor } = await getGamesPage(store, {});

    await saveGameCommand(store, ids[29], { type: "deleteGame" });

    expect(getIds(await getGamesPage(store, {}, nextCursor))).toEqual(ids.slice(30));
  });

  test("each previous cursor is the cursor of the page before", async () => {
    await saveDailyGames(70);

    const pages = await loadAllPages();

    expect(pages.map((page) => page.previousCursor)).toEqual([
      null,
      { olderThan: null },
      pages[0].nextCursor,
    ]);
  });

  test("a page reads index ranges and sorts no games", async () => {
    await saveDailyGames(31);
    const { nextCursor } = await getGamesPage(store, {});
    const planSteps = [];
    async function queryRows(sql, parameters) {
      const plan = await store.database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps.push(...plan.map((step) => step.detail));
      return store.database.queryRows(sql, parameters);
    }

    await getGamesPage({ ...store, database: { queryRows } }, {}, nextCursor);

    expect(planSteps.filter((step) => /game_summaries|ORDER BY/.test(step))).toEqual(
      Array(3).fill(expect.stringMatching(/^SEARCH .*\(status=\? AND \(?started_at/)),
    );
  });
});

describe("month results", () => {
  test("a month is summed whole where the page ends inside it", async () => {
    await saveDailyGames(70);

    const { resultsByMonth } = await getGamesPage(store, {});

    expect(resultsByMonth).toEqual({
      "2027-01": { wins: 7, losses: 0, ties: 0 },
      "2026-12": { wins: 31, losses: 0, ties: 0 },
    });
  });

  test("a month counts only the games that match the filter", async () => {
    await saveTestGames(store, [
      { result: "loss", details: { club: "Lakeview" } },
      { result: "tie", details: { club: "Lakeview" } },
      { result: "win", details: { club: "Pine Ridge" } },
    ]);

    const { resultsByMonth } = await getGamesPage(store, { club: "Lakeview" });

    expect(resultsByMonth).toEqual({ "2027-01": { wins: 0, losses: 1, ties: 1 } });
  });

  test("a month ends at local midnight, also after a daylight-saving change", async () => {
    await saveTestGames(store, [
      { start: "2026-11-30T23:59", result: "win" },
      { start: "2026-12-01T00:00", result: "loss" },
    ]);

    const { resultsByMonth } = await getGamesPage(store, {});

    expect(resultsByMonth).toEqual({
      "2026-11": { wins: 1, losses: 0, ties: 0 },
      "2026-12": { wins: 0, losses: 1, ties: 0 },
    });
  });
});

describe("findMatchingGameId", () => {
  test("returns the preferred game while it matches", async () => {
    const [, olderId] = await saveDailyGames(2);

    expect(await findMatchingGameId(store, {}, olderId)).toBe(olderId);
  });

  test("returns the newest match once the preferred game is filtered out", async () => {
    const [newestId] = await saveDailyGames(2);
    const [lossId] = await saveTestGames(store, [{ result: "loss" }]);

    expect(await findMatchingGameId(store, { result: "win" }, lossId)).toBe(newestId);
  });

  test("returns null when no game matches", async () => {
    await saveDailyGames(2);

    expect(await findMatchingGameId(store, { result: "tie" }, null)).toBeNull();
  });
});
