import {
  formatBackup,
  formatTimestamp,
  selectBackupRecords,
  serializeBackupRecords,
} from "@shotstone/domain";
import type { ProgressListener } from "@shotstone/sync";

import type { LocalStore } from "../store/localStore";
import { listSharedRecords } from "../store/recordRepository";
import { mapStoredGames } from "./storedGameRepository";

/** Returns the content of a backup file. */
export async function createBackup(
  { database, clock }: LocalStore,
  onProgress?: ProgressListener,
): Promise<string> {
  const gameLines = await mapStoredGames(
    database,
    (records) => serializeBackupRecords(selectBackupRecords(records)),
    onProgress,
  );
  // Read last, so that every season and league that the games refer to is included.
  const sharedLines = serializeBackupRecords(await listSharedRecords(database));
  return formatBackup(sharedLines.concat(gameLines.flat()), formatTimestamp(clock.getTime()));
}
