import {
  buildGameSummary,
  type Game,
  type GameReferences,
  type GameSummary,
  getSavedReferences,
  normalizeSearchText,
  readGame,
  resolveGameReferences,
  type SeasonsAndLeagues,
} from "@shotstone/domain";

import type { Transaction } from "../../db/database";
import { insertRows } from "../../db/insertRows";
import { GAME_SUMMARY_KEYS, getColumnName } from "./gameSummaryColumns";
import { loadSeasonsAndLeagues } from "./loadSeasonsAndLeagues";
import { loadGameRecords } from "./recordRepository";

type SummaryRow = GameSummary & {
  opponentKey: string | null;
  /** JSON of the season and league in the game's details, or of null if they were never saved. */
  savedReferences: string;
  searchText: string;
};

const ROW_KEYS = [...GAME_SUMMARY_KEYS, "opponentKey", "savedReferences", "searchText"] as const;

const INSERT_CLAUSE = `INSERT INTO game_summaries (${ROW_KEYS.map(getColumnName).join(", ")})`;

function buildSummaryRow(game: Game, seasonsAndLeagues: SeasonsAndLeagues): SummaryRow {
  const { opponent, event, notes } = game.details;
  const savedReferences = getSavedReferences(game);
  return {
    ...buildGameSummary(game),
    ...resolveGameReferences(game.startedAt, savedReferences, seasonsAndLeagues),
    opponentKey: opponent && normalizeSearchText(opponent),
    savedReferences: JSON.stringify(savedReferences),
    searchText: normalizeSearchText([opponent, event, notes].join("\n")),
  };
}

/** Recomputes the rows of `gameIds`. A deleted or abandoned game has no row. */
export async function rewriteGameSummaries(
  transaction: Transaction,
  gameIds: string[],
): Promise<{ hasHistoryChanges: boolean }> {
  if (gameIds.length === 0) return { hasHistoryChanges: false };

  const seasonsAndLeagues = await loadSeasonsAndLeagues(transaction);
  const newRows = (await loadGameRecords(transaction, gameIds))
    .filter((records) => !records.game.deleted)
    .map(readGame)
    .filter((game) => game.status !== "abandoned")
    .map((game) => buildSummaryRow(game, seasonsAndLeagues));

  const oldRows = await transaction.queryRows<Pick<SummaryRow, "status">>(
    "DELETE FROM game_summaries WHERE id IN (SELECT value FROM json_each(?)) RETURNING status",
    [JSON.stringify(gameIds)],
  );
  const newValues = newRows.map((row) => ROW_KEYS.map((key) => row[key]));
  await insertRows(transaction, INSERT_CLAUSE, newValues);
  return { hasHistoryChanges: [...oldRows, ...newRows].some((row) => row.status === "final") };
}

/** Reassigns every game's season and league, after a season or a league has changed. */
export async function refreshGameReferences(transaction: Transaction): Promise<void> {
  const seasonsAndLeagues = await loadSeasonsAndLeagues(transaction);
  const rows = await transaction.queryRows<
    GameReferences & Pick<SummaryRow, "id" | "startedAt" | "savedReferences">
  >(
    `SELECT id, started_at AS startedAt, saved_references AS savedReferences,
            season_id AS seasonId, league_id AS leagueId
     FROM game_summaries`,
  );

  const updates = rows.flatMap(({ id, startedAt, savedReferences, seasonId, leagueId }) => {
    const next = resolveGameReferences(startedAt, JSON.parse(savedReferences), seasonsAndLeagues);
    return next.seasonId === seasonId && next.leagueId === leagueId ? [] : [{ id, ...next }];
  });
  await transaction.runStatement(
    `UPDATE game_summaries SET season_id = value ->> '$.seasonId', league_id = value ->> '$.leagueId'
     FROM json_each(?) WHERE game_summaries.id = value ->> '$.id'`,
    [JSON.stringify(updates)],
  );
}
