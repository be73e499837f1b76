import { expect, test } from "vitest";

import { runGameCommand } from "../game/gameCommand";
import { applyGameChanges, flattenGameRecords } from "../game/gameRecords";
import { readGame } from "../game/readGame";
import { deleteLeague, saveLeague } from "../league/leagueCommands";
import { deleteSeason, saveSeason } from "../season/seasonCommands";
import { buildGameRecords } from "../testing/buildGame";
import { createTestContext, OTHER_DEVICE_ID, TEST_START_TIME } from "../testing/createTestContext";
import { HOUR_MS } from "../time/timestamp";
import { planRestore } from "./planRestore";

const CONTEXT = createTestContext({ now: TEST_START_TIME + HOUR_MS });
const GAME_OPTIONS = {
  ends: [{ scorer: "us", points: 2, shots: ["draw in good"] }],
  details: { opponent: "Team Okafor", notes: "Keen ice" },
};
const GAME = buildGameRecords(GAME_OPTIONS);
const SEASON = saveSeason(null, { name: "2026–27", startDate: null, endDate: null }, CONTEXT);

function applyCommands(records, ...commands) {
  return commands.reduce(
    (current, command) => applyGameChanges(current, runGameCommand(current, command, CONTEXT)),
    records,
  );
}

function planGameRestore(backup, stored) {
  return planRestore(flattenGameRecords(backup), flattenGameRecords(stored), CONTEXT);
}

function restoreGame(backup, stored) {
  const records = planGameRestore(backup, stored).map((change) => change.record);
  return applyGameChanges(stored, records);
}

test("a record that is not stored is added with its own version", () => {
  expect(planRestore([SEASON], [], CONTEXT)).toEqual([{ action: "add", record: SEASON }]);
});

test("a record that is stored in the same version is skipped", () => {
  expect(planGameRestore(GAME, GAME)).toEqual([]);
});

test("a newer local edit is kept", () => {
  const stored = applyCommands(GAME, { type: "saveGameDetails", details: { opponent: "Okafor" } });

  expect(restoreGame(GAME, stored).details.opponent).toBe("Okafor");
});

test("a newer edit in the backup replaces the local version", () => {
  const backup = applyCommands(GAME, { type: "saveGameDetails", details: { opponent: "Okafor" } });

  expect(restoreGame(backup, GAME).details.opponent).toBe("Okafor");
});

test("a shot that was deleted after the backup stays deleted", () => {
  const stored = applyCommands(GAME, { type: "deleteShot", shotId: GAME.shots[0].id });

  expect(readGame(restoreGame(GAME, stored)).shots).toEqual([]);
});

test("a deleted game is restored with its details", () => {
  const stored = applyCommands(GAME, { type: "deleteGame" });

  expect(restoreGame(GAME, stored)).toMatchObject({
    game: { deleted: false },
    details: { deleted: false, opponent: "Team Okafor", notes: "Keen ice" },
  });
});

test("a game that was backed up live, then finished and deleted, is restored as final", () => {
  const backup = buildGameRecords({ ...GAME_OPTIONS, isFinished: false });
  const stored = applyCommands(backup, { type: "finishGame" }, { type: "deleteGame" });

  expect(restoreGame(backup, stored).game).toMatchObject({ deleted: false, status: "final" });
});

test("restoring a deleted game a second time changes nothing", () => {
  const stored = restoreGame(GAME, applyCommands(GAME, { type: "deleteGame" }));

  expect(planGameRestore(GAME, stored)).toEqual([]);
});

test("a game's tombstone in the backup does not delete the local game", () => {
  expect(planGameRestore(applyCommands(GAME, { type: "deleteGame" }), GAME)).toEqual([]);
});

test("a deleted season takes its name from the backup and keeps its newer dates", () => {
  const editedSeason = saveSeason(SEASON, { ...SEASON, startDate: "2026-07-01" }, CONTEXT);

  const [{ record }] = planRestore([SEASON], [deleteSeason(editedSeason, CONTEXT)], CONTEXT);

  expect(record).toMatchObject({ deleted: false, name: "2026–27", startDate: "2026-07-01" });
});

test("a deleted league is restored", () => {
  const league = saveLeague(null, { name: "Thursday Open", seasonId: null }, CONTEXT);

  const [{ record }] = planRestore([league], [deleteLeague(league, CONTEXT)], CONTEXT);

  expect(record).toMatchObject({ deleted: false, name: "Thursday Open" });
});

test("a restored record is newer than its tombstone even if the clock is behind", () => {
  const tombstone = { ...deleteSeason(SEASON, CONTEXT), updatedAt: "2027-03-01T00:00:00.000Z" };

  const [{ record }] = planRestore([SEASON], [tombstone], CONTEXT);

  expect(record.updatedAt).toBe("2027-03-01T00:00:00.001Z");
});

test("a restored live game does not supersede a finish that its scoring device has yet to send", () => {
  const context = createTestContext({ deviceId: OTHER_DEVICE_ID });
  const backup = buildGameRecords({ ...GAME_OPTIONS, isFinished: false, context });
  const stored = applyCommands(backup, { type: "deleteGame" });

  expect(restoreGame(backup, stored).game.updatedAt).toBe("2027-01-08T01:00:00.002Z");
});

test("a season with the id of a stored game does not replace the game", () => {
  expect(planRestore([{ ...SEASON, id: GAME.game.id }], [GAME.game], CONTEXT)).toEqual([]);
});
