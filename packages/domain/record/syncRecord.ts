import { z } from "zod";

import { endRecordSchema } from "../end/endRecord";
import { gameRecordSchema } from "../game/gameRecord";
import { gameDetailsRecordSchema } from "../gameDetails/gameDetailsRecord";
import { leagueRecordSchema } from "../league/leagueRecord";
import {
  profileDetailsRecordSchema,
  profileRecordSchema,
  watchSettingsRecordSchema,
} from "../profile/profileRecords";
import { seasonRecordSchema } from "../season/seasonRecord";
import { shotRecordSchema } from "../shot/shotRecord";

export const syncRecordSchema = z.discriminatedUnion("recordType", [
  gameRecordSchema,
  gameDetailsRecordSchema,
  endRecordSchema,
  shotRecordSchema,
  seasonRecordSchema,
  leagueRecordSchema,
  profileRecordSchema,
  profileDetailsRecordSchema,
  watchSettingsRecordSchema,
]);

export type SyncRecord = z.infer<typeof syncRecordSchema>;

export type RecordType = SyncRecord["recordType"];

export type RecordOfType<Type extends RecordType> = Extract<SyncRecord, { recordType: Type }>;

export type ParseRecordResult =
  { isValid: true; record: SyncRecord } | { isValid: false; reason: string };

/** Validates a JSON payload that came from outside this installation. */
export function parseRecord(payload: string): ParseRecordResult {
  try {
    return { isValid: true, record: syncRecordSchema.parse(JSON.parse(payload)) };
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return { isValid: false, reason };
  }
}

/** Returns the id of the game that `record` is part of, or null for the other record types. */
export function getRecordGameId(record: SyncRecord): string | null {
  if (record.recordType === "game") return record.id;
  return "gameId" in record ? record.gameId : null;
}

export function isPlayRecord({ recordType }: SyncRecord): boolean {
  return recordType === "end" || recordType === "shot";
}
