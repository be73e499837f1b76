import { expect, test } from "vitest";

import { parseReplayFile } from "./replayFile";
import { replayGames } from "./replayGames";

const CONCEDED_GAME = {
  id: "semifinal",
  date: "2026-11-07",
  gameFormat: "fours",
  league: "Harvest",
  plannedEnds: 8,
  hammerFirstEnd: "us",
  ends: [
    { us: 2, them: 0 },
    { us: 1, them: 0 },
    { us: 0, them: 0 },
    { us: 0, them: 1 },
  ],
  shots: [
    { endNumber: 1, call: "draw", turn: "in", points: 4 },
    { endNumber: 5, call: "hit", turn: "out", points: 1 },
  ],
};

function parseEntries(...entries) {
  return parseReplayFile(JSON.stringify(entries));
}

test("a game played on the watch is read on the phone with its statistics", async () => {
  const { games } = await replayGames(parseEntries(CONCEDED_GAME));

  expect(games.semifinal).toMatchObject({
    pointsFor: 3,
    pointsAgainst: 1,
    hammerByEnd: ["us", "them", "them", "them"],
    successPercent: { overall: 63, draw: 100, hit: 25, hitIn: null },
  });
});

test("a league sums the counts of its games", async () => {
  const { leagues } = await replayGames(
    parseEntries(CONCEDED_GAME, { ...CONCEDED_GAME, id: "final" }),
  );

  expect(leagues.Harvest).toMatchObject({ gameCount: 2, pointsFor: 6, stealsFor: 2 });
});

test("an invalid value is reported with its entry and field", () => {
  const entry = { ...CONCEDED_GAME, ends: [{ us: 9, them: 0 }], shots: [] };

  expect(() => parseEntries(entry)).toThrow(/"semifinal".*received 9.*ends\[0\]\.us/s);
});

test("a repeated id is refused", () => {
  expect(() => parseEntries(CONCEDED_GAME, CONCEDED_GAME)).toThrow("id must be unique");
});
