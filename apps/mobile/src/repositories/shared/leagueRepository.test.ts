import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { expect, test } from "vitest";

import { saveTestGames } from "../../testing/saveTestGames";
import { getGamesPage } from "../history/gameListRepository";
import { sumResultsBySeasonAndLeague } from "../history/resultCountRepository";
import { loadSeasonsAndLeagues } from "../store/loadSeasonsAndLeagues";
import { removeLeague, upsertLeague } from "./leagueRepository";

async function createLeagueWithTwoOfThreeGames() {
  const store = await openMemoryStore();
  const leagueId = await upsertLeague(store, null, { name: "Open", seasonId: null });
  await saveTestGames(store, [
    { result: "win", details: { leagueId } },
    { result: "loss", details: { leagueId } },
    { result: "tie" },
  ]);
  return { store, leagueId };
}

test("a league's record counts only its games", async () => {
  const { store, leagueId } = await createLeagueWithTwoOfThreeGames();

  expect(await sumResultsBySeasonAndLeague(store)).toEqual({
    [leagueId]: { wins: 1, losses: 1, ties: 0 },
  });
});

test("a renamed league keeps its games", async () => {
  const { store, leagueId } = await createLeagueWithTwoOfThreeGames();

  await upsertLeague(store, leagueId, { name: "Mixed", seasonId: null });

  expect((await getGamesPage(store, { leagueId })).games).toHaveLength(2);
});

test("deleting a league keeps its games, each with no league", async () => {
  const { store, leagueId } = await createLeagueWithTwoOfThreeGames();

  await removeLeague(store, leagueId);

  const { games } = await getGamesPage(store, {});
  expect(games.map((game) => game.leagueId)).toEqual([null, null, null]);
});

test("leagues are sorted by name, ignoring accents", async () => {
  const store = await openMemoryStore();
  for (const name of ["Mixte", "Élite"]) await upsertLeague(store, null, { name, seasonId: null });

  const { leagues } = await loadSeasonsAndLeagues(store.database);

  expect(leagues.map((league) => league.name)).toEqual(["Élite", "Mixte"]);
});
