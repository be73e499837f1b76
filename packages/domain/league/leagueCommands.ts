import { type CommandContext, createRecordHeader, reviseRecord } from "../record/recordVersion";
import { type LeagueInput, type LeagueRecord, leagueRecordSchema } from "./leagueRecord";

/** Creates a league, or revises `previous`. */
export function saveLeague(
  previous: LeagueRecord | null,
  input: LeagueInput,
  context: CommandContext,
): LeagueRecord {
  const header = createRecordHeader(previous?.id ?? context.createId(), previous, context);
  return leagueRecordSchema.parse({ ...input, ...header, recordType: "league" });
}

export function deleteLeague(league: LeagueRecord, context: CommandContext): LeagueRecord {
  return reviseRecord(league, { deleted: true, name: null }, context);
}
