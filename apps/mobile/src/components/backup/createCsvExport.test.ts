import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { flattenGameRecords, HOUR_MS, saveSeason } from "@shotstone/domain";
import { buildGameRecords } from "@shotstone/domain/testing/buildGame";
import { createTestContext, TEST_START_TIME } from "@shotstone/domain/testing/createTestContext";
import { createI18n } from "@shotstone/i18n";
import Papa from "papaparse";
import { expect, test } from "vitest";

import { saveRecords } from "../../repositories/store/saveRecords";
import { createCsvExport } from "./createCsvExport";
import { createGamesTable, createShotsTable } from "./csvTables";

const ENDS = [
  { scorer: "us", points: 2, shots: ["draw in perfect", "hit out miss"] },
  { scorer: "them", points: 1, shots: ["draw out fair"] },
];
const SEASON = saveSeason(
  null,
  { name: "2026–27", startDate: "2026-07-01", endDate: "2027-06-30" },
  createTestContext(),
);

async function exportRows(createTable, games, locale = "en-CA") {
  const store = await openMemoryStore();
  await saveRecords(store, () => [
    SEASON,
    ...games.map(buildGameRecords).flatMap(flattenGameRecords),
  ]);
  const table = createTable(createI18n(locale).getFixedT(null, ["backup", "game"]));
  const content = await createCsvExport(store, table, ",");
  return Papa.parse(content, { header: true, skipEmptyLines: true }).data;
}

test("a game's row has its score in two numeric columns", async () => {
  const [row] = await exportRows(createGamesTable, [{ ends: ENDS }]);

  expect(row).toMatchObject({ Result: "Win", "Points for": "2", "Points against": "1" });
});

test("a game's row has its linescore and statistics", async () => {
  const [row] = await exportRows(createGamesTable, [{ ends: ENDS }]);

  expect(row).toMatchObject({
    "Us by end": "2 0 X X X X X X",
    "Them by end": "0 1 X X X X X X",
    Shots: "3",
    "Shooting %": "50",
    "Draw %": "75",
    "Hit %": "0",
    "Hammer conversion %": "100",
    Forces: "1",
  });
});

test("a game entered by date has no start time", async () => {
  const [row] = await exportRows(createGamesTable, [{ ends: ENDS, durationMs: 0 }]);

  expect(row["Start time"]).toBe("");
});

test("a game is dated in local time", async () => {
  const [row] = await exportRows(createGamesTable, [{ ends: ENDS, durationMs: HOUR_MS / 2 }]);

  expect(row).toMatchObject({ Date: "2027-01-07", "Start time": "20:00" });
});

test("a game without details has the season of its date", async () => {
  const [row] = await exportRows(createGamesTable, [{ ends: ENDS }]);

  expect(row.Season).toBe("2026–27");
});

test("games are listed oldest first", async () => {
  const games = [2, 0, 1].map((hourCount) => ({
    ends: ENDS,
    durationMs: HOUR_MS / 2,
    context: createTestContext({ now: TEST_START_TIME + hourCount * HOUR_MS }),
  }));

  const rows = await exportRows(createGamesTable, games);

  expect(rows.map((row) => row["Start time"])).toEqual(["20:00", "21:00", "22:00"]);
});

test("a live game is left out", async () => {
  expect(await exportRows(createGamesTable, [{ ends: ENDS, isFinished: false }])).toEqual([]);
});

test("each shot has a row", async () => {
  const rows = await exportRows(createShotsTable, [{ ends: ENDS }]);

  expect(rows).toMatchObject([
    { End: "1", "Shot in end": "1", Call: "Draw", Turn: "In-turn", "Shot points": "4" },
    { End: "1", "Shot in end": "2", Call: "Hit", Turn: "Out-turn", "Shot points": "0" },
    { End: "2", "Shot in end": "1", Call: "Draw", Turn: "Out-turn", "Shot points": "2" },
  ]);
});

test.each([
  ["games", createGamesTable],
  ["shots", createShotsTable],
])("an opponent named =1+1 stays text in the %s file", async (_name, createTable) => {
  const [row] = await exportRows(createTable, [{ ends: ENDS, details: { opponent: "=1+1" } }]);

  expect(row.Opponent).toBe("'=1+1");
});

test("column names and values follow the app's language", async () => {
  const [row] = await exportRows(createGamesTable, [{ ends: ENDS }], "fr-CA");

  expect(row).toMatchObject({ Résultat: "Victoire", "Premier marteau": "Nous" });
});
