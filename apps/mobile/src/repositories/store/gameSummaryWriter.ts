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

/** A game's season and league, with the values that they were resolved from. */
type ReferenceRow = GameReferences & Pick<SummaryRow, "id" | "startedAt" | "savedReferences">;

const REFERENCE_SELECTION = `id, started_at AS startedAt, saved_references AS savedReferences,
  season_id AS seasonId, league_id AS leagueId`;

function buildSummaryRow(game: Game, { seasonId, leagueId }: GameReferences): SummaryRow {
  const { opponent, event, notes } = game.details;
  return {
    ...buildGameSummary(game),
    seasonId,
    leagueId,
    opponentKey: opponent && normalizeSearchText(opponent),
    savedReferences: JSON.stringify(getSavedReferences(game)),
    searchText: normalizeSearchText([opponent, event, notes].join("\n")),
  };
}

function isResolvedFor(row: ReferenceRow, game: Game): boolean {
  return (
    row.id === game.id &&
    row.startedAt === game.startedAt &&
    row.savedReferences === JSON.stringify(getSavedReferences(game))
  );
}

/** Reuses the references in `oldRows` where it can, so that logging a stone reads no seasons. */
async function buildSummaryRows(
  transaction: Transaction,
  games: Game[],
  oldRows: ReferenceRow[],
): Promise<SummaryRow[]> {
  let seasonsAndLeagues: SeasonsAndLeagues | undefined;
  const rows: SummaryRow[] = [];
  for (const game of games) {
    let references: GameReferences | undefined = oldRows.find((row) => isResolvedFor(row, game));
    if (!references) {
      seasonsAndLeagues ??= await loadSeasonsAndLeagues(transaction);
      references = resolveGameReferences(
        game.startedAt,
        getSavedReferences(game),
        seasonsAndLeagues,
      );
    }
    rows.push(buildSummaryRow(game, references));
  }
  return rows;
}

/** Recomputes the rows of `gameIds`. A deleted or abandoned game has no row. */
export async function rewriteGameSummaries(
  transaction: Transaction,
  gameIds: string[],
): Promise<{ hasHistoryChanges: boolean }> {
  if (gameIds.length === 0) return { hasHistoryChanges: false };

  const games = (await loadGameRecords(transaction, gameIds))
    .filter((records) => !records.game.deleted)
    .map(readGame)
    .filter((game) => game.status !== "abandoned");
  const oldRows = await transaction.queryRows<ReferenceRow & Pick<SummaryRow, "status">>(
    `DELETE FROM game_summaries WHERE id IN (SELECT value FROM json_each(?))
     RETURNING status, ${REFERENCE_SELECTION}`,
    [JSON.stringify(gameIds)],
  );
  const newRows = await buildSummaryRows(transaction, games, oldRows);
  const newValues = newRows.map((row) => ROW_KEYS.map((key) => row[key]));
  await insertRows(transaction, INSERT_CLAUSE, newValues);
  return { hasHistoryChanges: [...oldRows, ...newRows].some((row) => row.status === "final") };
}

/** Reassigns every game's season and league, after a season or a league has changed. */
export async function refreshGameReferences(transaction: Transaction): Promise<void> {
  const seasonsAndLeagues = await loadSeasonsAndLeagues(transaction);
  const rows = await transaction.queryRows<ReferenceRow>(
    `SELECT ${REFERENCE_SELECTION} FROM game_summaries`,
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
