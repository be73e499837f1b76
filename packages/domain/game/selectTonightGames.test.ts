import { expect, test } from "vitest";

import { formatTimestamp, HOUR_MS } from "../time/timestamp";
import { selectTonightGames } from "./selectTonightGames";

const NOW = Date.parse("2027-01-09T22:00:00-05:00");

function buildSummary(id, { status = "final", hoursAgo = 0, scoringDeviceId = "watch" } = {}) {
  const finishedAt = formatTimestamp(NOW - hoursAgo * HOUR_MS);
  const startedAt = formatTimestamp(NOW - (hoursAgo + 2) * HOUR_MS);
  return { id, status, scoringDeviceId, startedAt, finishedAt };
}

function selectGames(games, overrides = {}) {
  return selectTonightGames(games, {
    now: NOW,
    deviceId: "phone",
    isSyncEnabled: true,
    ...overrides,
  });
}

test("the game that this phone is scoring comes before a newer live game", () => {
  const games = [
    buildSummary("followed", { status: "live" }),
    buildSummary("own", { status: "live", hoursAgo: 1, scoringDeviceId: "phone" }),
  ];

  expect(selectGames(games).featuredGame.id).toBe("own");
});

test("a live game comes before a newer final game", () => {
  const games = [buildSummary("final"), buildSummary("live", { status: "live", hoursAgo: 3 })];

  expect(selectGames(games).featuredGame.id).toBe("live");
});

test("a result is still featured after midnight", () => {
  expect(selectGames([buildSummary("evening")], { now: NOW + 11 * HOUR_MS }).featuredGame.id).toBe(
    "evening",
  );
});

test("a result is no longer featured after 12 hours", () => {
  expect(selectGames([buildSummary("morning", { hoursAgo: 12 })]).featuredGame).toBeNull();
});

test("the other games are those of the same local day", () => {
  const games = [
    buildSummary("evening"),
    buildSummary("morning", { hoursAgo: 11 }),
    buildSummary("yesterday", { hoursAgo: 24 }),
  ];

  expect(selectGames(games).otherGames.map((game) => game.id)).toEqual(["morning"]);
});

test("a forgotten live game is reported as stale beside a newer one", () => {
  const games = [
    buildSummary("current", { status: "live" }),
    buildSummary("forgotten", { status: "live", hoursAgo: 100 }),
  ];

  expect(selectGames(games).staleGame.id).toBe("forgotten");
});

test("with sync off, another device's game is not featured", () => {
  expect(
    selectGames([buildSummary("live", { status: "live" })], { isSyncEnabled: false }).featuredGame,
  ).toBeNull();
});

test("with sync off, another device's forgotten game is still reported as stale", () => {
  const games = [buildSummary("restored", { status: "live", hoursAgo: 12 })];

  expect(selectGames(games, { isSyncEnabled: false }).staleGame).toMatchObject({ id: "restored" });
});
