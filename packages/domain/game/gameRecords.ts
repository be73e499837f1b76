import type { EndRecord } from "../end/endRecord";
import type { GameDetailsRecord } from "../gameDetails/gameDetailsRecord";
import { getRecordGameId, type SyncRecord } from "../record/syncRecord";
import type { ShotRecord } from "../shot/shotRecord";
import type { GameRecord } from "./gameRecord";

/** Every stored record of one game, tombstones included. */
export type GameRecords = {
  game: GameRecord;
  details: GameDetailsRecord | null;
  ends: EndRecord[];
  shots: ShotRecord[];
};

/** Groups `records` by game. Parts of a game whose `game` record has not arrived are left out. */
export function groupRecordsByGame(records: SyncRecord[]): GameRecords[] {
  const groups = new Map<string | null, GameRecords>();
  for (const game of records.filter((record) => record.recordType === "game")) {
    groups.set(game.id, { game, details: null, ends: [], shots: [] });
  }
  for (const record of records) {
    const group = groups.get(getRecordGameId(record));
    if (!group) continue;
    if (record.recordType === "gameDetails") group.details = record;
    if (record.recordType === "end") group.ends.push(record);
    if (record.recordType === "shot") group.shots.push(record);
  }
  return [...groups.values()];
}

/** The `game` record is last, so that an upload never shows a final game without its ends. */
export function flattenGameRecords({ game, details, ends, shots }: GameRecords): SyncRecord[] {
  return [...ends, ...shots, ...(details ? [details] : []), game];
}

/** Returns `records` as they are after a command's `changes` have been saved. */
export function applyGameChanges(records: GameRecords, changes: SyncRecord[]): GameRecords {
  const allVersions = [...flattenGameRecords(records), ...changes];
  const latestById = new Map(allVersions.map((record) => [record.id, record]));
  const [updatedRecords = records] = groupRecordsByGame([...latestById.values()]);
  return updatedRecords;
}
