import {
  assignSeasonAndLeague,
  type Game,
  type GameRecords,
  readGame,
  type SeasonsAndLeagues,
} from "@shotstone/domain";
import type { ProgressListener } from "@shotstone/sync";

import { mapStoredGames } from "../../repositories/backup/storedGameRepository";
import { loadSeasonsAndLeagues } from "../../repositories/store/loadSeasonsAndLeagues";
import type { LocalStore } from "../../repositories/store/localStore";
import type { CsvTable, ExportedGame } from "./csvTables";
import { formatCsvRow, joinCsvRows } from "./formatCsv";

function addReferenceNames(game: Game, seasonsAndLeagues: SeasonsAndLeagues): ExportedGame {
  const { seasonId, leagueId } = assignSeasonAndLeague(game, seasonsAndLeagues).details;
  return {
    game,
    seasonName: seasonsAndLeagues.seasons.find(({ id }) => id === seasonId)?.name ?? null,
    leagueName: seasonsAndLeagues.leagues.find(({ id }) => id === leagueId)?.name ?? null,
  };
}

/** Returns the content of a CSV file with the rows of every final game, oldest first. */
export async function createCsvExport(
  { database }: LocalStore,
  table: CsvTable,
  delimiter: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const seasonsAndLeagues = await loadSeasonsAndLeagues(database);

  function formatGameRows(records: GameRecords): string[] {
    const game = readGame(records);
    if (game.status !== "final") return [];
    const rows = table.buildRows(addReferenceNames(game, seasonsAndLeagues));
    return rows.map((values) => formatCsvRow(values, delimiter));
  }

  const gameRows = await mapStoredGames(database, formatGameRows, onProgress);
  return joinCsvRows([formatCsvRow(table.header, delimiter), ...gameRows.flat()]);
}
