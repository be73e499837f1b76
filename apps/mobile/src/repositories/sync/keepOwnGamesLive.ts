import { type CommandContext, keepGameLive, type SyncRecord } from "@shotstone/domain";

import type { SqlReader } from "../../db/database";
import { requireGameRecords } from "../game/gameRepository";

/** Applies `keepGameLive` to each of `pulledRecords` that is a live game scored on this device. */
export async function keepOwnGamesLive(
  reader: SqlReader,
  pulledRecords: SyncRecord[],
  context: CommandContext,
): Promise<SyncRecord[]> {
  const rows = await reader.queryRows<{ id: string }>(
    "SELECT id FROM game_summaries WHERE status = 'live' AND scoring_device_id = ?",
    [context.deviceId],
  );

  const liveVersions: SyncRecord[] = [];
  for (const { id } of rows) {
    const pulledGame = pulledRecords.find((record) => record.id === id);
    if (pulledGame?.recordType !== "game") continue;

    const records = await requireGameRecords(reader, id);
    liveVersions.push(...keepGameLive(records, pulledGame, context));
  }
  return liveVersions;
}
