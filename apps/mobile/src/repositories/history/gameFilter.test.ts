import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { describe, expect, test } from "vitest";

import { saveTestGames } from "../../testing/saveTestGames";
import { getGamesPage } from "./gameListRepository";

async function listOpponents(games, filter) {
  const store = await openMemoryStore();
  await saveTestGames(store, games);
  const page = await getGamesPage(store, filter);
  return page.games.map((game) => game.opponent).sort();
}

describe("search", () => {
  const games = [
    { details: { opponent: "Bélanger", event: "Harvest Bonspiel", notes: "cold ice" } },
    { details: { opponent: "O’Brien", notes: "spiel final, 100% on hits" } },
    { details: { opponent: "hack_attack 🥌", club: "Lakeview", notes: "فريق الصقور" } },
  ];

  test.each([
    ["matches the opponent", "attack", ["hack_attack 🥌"]],
    ["matches the event", "harvest", ["Bélanger"]],
    ["matches the notes", "final", ["O’Brien"]],
    ["matches inside a word", "spiel", ["Bélanger", "O’Brien"]],
    ["does not match the club", "lakeview", []],
    ["needs every word", "cold final", []],
    ["takes words from different fields in any order", " ice  harvest ", ["Bélanger"]],
    ["ignores case and accents", "BELANGER", ["Bélanger"]],
    ["ignores the kind of apostrophe", "o'brien", ["O’Brien"]],
    ["reads % as text", "%", ["O’Brien"]],
    ["reads _ as text", "_", ["hack_attack 🥌"]],
    ["matches an emoji", "🥌", ["hack_attack 🥌"]],
    ["matches right-to-left text", "الصقور", ["hack_attack 🥌"]],
    ["ignores a pasted direction mark", "\u200fالصقور", ["hack_attack 🥌"]],
    ["reads a NUL as a space", "ice\0harvest", ["Bélanger"]],
    ["takes a word that is repeated 2,000 times", "ice ".repeat(2_000), ["Bélanger"]],
  ])("%s", async (_name, search, expected) => {
    expect(await listOpponents(games, { search })).toEqual(expected);
  });
});

describe("filters", () => {
  const games = [
    { result: "win", details: { opponent: "A", club: "Lakeview", team: "North", notes: "keen" } },
    { result: "win", details: { opponent: "B", club: "Lakeview", team: "South" } },
    { result: "loss", details: { opponent: "C", club: "Lakeview", team: "North", notes: "keen" } },
    { result: "tie", details: { opponent: "D", club: "Pine Ridge", team: "North" } },
  ];

  test.each([
    [{ result: "win" }, ["A", "B"]],
    [{ result: "tie" }, ["D"]],
    [{ club: "Lakeview" }, ["A", "B", "C"]],
    [{ team: "South" }, ["B"]],
    [{ club: "Lakeview", team: "North" }, ["A", "C"]],
    [{ result: "win", search: "keen" }, ["A"]],
  ])("%j lists %j", async (filter, expected) => {
    expect(await listOpponents(games, filter)).toEqual(expected);
  });

  test.each([
    ["a live game", { isFinished: false }],
    ["an abandoned game", { ends: [] }],
  ])("%s is not listed", async (_name, game) => {
    expect(await listOpponents([game], {})).toEqual([]);
  });
});
