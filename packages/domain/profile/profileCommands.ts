import { type CommandContext, createRecordHeader } from "../record/recordVersion";
import type { SyncRecord } from "../record/syncRecord";
import {
  PROFILE_DETAILS_ID,
  PROFILE_ID,
  type Profile,
  type ProfileRecords,
  profileDetailsRecordSchema,
  profileRecordSchema,
  readProfile,
  readWatchSettings,
  WATCH_SETTINGS_ID,
  type WatchSettings,
  type WatchSettingsRecord,
  watchSettingsRecordSchema,
} from "./profileRecords";

/** Returns only the records whose fields change, so another device's edit of the other one stands. */
export function saveProfile(
  previous: ProfileRecords,
  changes: Partial<Profile>,
  context: CommandContext,
): SyncRecord[] {
  const current = readProfile(previous);
  const fields = { ...current, ...changes };
  const profile = profileRecordSchema.parse({
    ...fields,
    ...createRecordHeader(PROFILE_ID, previous.profile, context),
    recordType: "profile",
  });
  const details = profileDetailsRecordSchema.parse({
    ...fields,
    ...createRecordHeader(PROFILE_DETAILS_ID, previous.details, context),
    recordType: "profileDetails",
  });

  const changedRecords: SyncRecord[] = [];
  if (profile.displayName !== current.displayName) changedRecords.push(profile);
  if (details.club !== current.club || details.team !== current.team) changedRecords.push(details);
  return changedRecords;
}

export function saveWatchSettings(
  previous: WatchSettingsRecord | null,
  changes: Partial<WatchSettings>,
  context: CommandContext,
): WatchSettingsRecord {
  return watchSettingsRecordSchema.parse({
    ...readWatchSettings(previous),
    ...changes,
    ...createRecordHeader(WATCH_SETTINGS_ID, previous, context),
    recordType: "watchSettings",
  });
}
