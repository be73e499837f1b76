import type { GameRecords } from "@shotstone/domain";
import { mapInBatches, type ProgressListener } from "@shotstone/sync";

import type { SqlReader } from "../../db/database";
import { loadGameRecords } from "../store/recordRepository";

const GAMES_PER_BATCH = 20;

/** Counts the live and final games. */
export async function countStoredGames(reader: SqlReader): Promise<number> {
  const [row] = await reader.queryRows<{ gameCount: number }>(
    "SELECT count(*) AS gameCount FROM game_summaries",
  );
  return row?.gameCount ?? 0;
}

/** Maps the live and final games, oldest first, with one batch of records in memory at a time. */
export async function mapStoredGames<Result>(
  reader: SqlReader,
  mapGame: (records: GameRecords) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  async function mapBatch(gameIds: string[]): Promise<Result[]> {
    const games = await loadGameRecords(reader, gameIds);
    games.sort((first, second) => gameIds.indexOf(first.game.id) - gameIds.indexOf(second.game.id));
    return games.map(mapGame);
  }

  const rows = await reader.queryRows<{ id: string }>(
    "SELECT id FROM game_summaries ORDER BY started_at, id",
  );
  const gameIds = rows.map((row) => row.id);
  return (await mapInBatches(gameIds, mapBatch, { batchSize: GAMES_PER_BATCH, onProgress })).flat();
}
