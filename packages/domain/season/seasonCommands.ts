import { type CommandContext, createRecordHeader, reviseRecord } from "../record/recordVersion";
import { type SeasonInput, type SeasonRecord, seasonRecordSchema } from "./seasonRecord";

/** Creates a season, or revises `previous`. */
export function saveSeason(
  previous: SeasonRecord | null,
  input: SeasonInput,
  context: CommandContext,
): SeasonRecord {
  const header = createRecordHeader(previous?.id ?? context.createId(), previous, context);
  return seasonRecordSchema.parse({ ...input, ...header, recordType: "season" });
}

/** Games are not rewritten, so the delete cannot overwrite another device's edit of a game. */
export function deleteSeason(season: SeasonRecord, context: CommandContext): SeasonRecord {
  return reviseRecord(season, { deleted: true, name: null }, context);
}
