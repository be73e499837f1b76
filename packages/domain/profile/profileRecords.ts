import { z } from "zod";

import { GAME_FORMATS, plannedEndsSchema } from "../game/gameRecord";
import { type RecordFields, recordHeaderSchema, textSchema } from "../record/fieldSchemas";

export const PROFILE_ID = "00000000-0000-4000-8000-000000000001";
export const PROFILE_DETAILS_ID = "00000000-0000-4000-8000-000000000002";
export const WATCH_SETTINGS_ID = "00000000-0000-4000-8000-000000000003";

export const MIN_BUTTON_SCALE = 1;
export const MAX_BUTTON_SCALE = 1.6;

export const profileSchema = z.object({
  displayName: textSchema,
  club: textSchema,
  team: textSchema,
});

export const profileRecordSchema = recordHeaderSchema.extend({
  recordType: z.literal("profile"),
  id: z.literal(PROFILE_ID),
  displayName: textSchema,
});

export const profileDetailsRecordSchema = recordHeaderSchema.extend({
  recordType: z.literal("profileDetails"),
  id: z.literal(PROFILE_DETAILS_ID),
  club: textSchema,
  team: textSchema,
});

export const watchSettingsRecordSchema = recordHeaderSchema.extend({
  recordType: z.literal("watchSettings"),
  id: z.literal(WATCH_SETTINGS_ID),
  buttonScale: z.number().min(MIN_BUTTON_SCALE).max(MAX_BUTTON_SCALE),
  haptics: z.boolean(),
  defaultEnds: plannedEndsSchema,
  gameFormat: z.enum(GAME_FORMATS),
});

export type ProfileRecord = z.infer<typeof profileRecordSchema>;
export type ProfileDetailsRecord = z.infer<typeof profileDetailsRecordSchema>;
export type WatchSettingsRecord = z.infer<typeof watchSettingsRecordSchema>;

export type Profile = z.infer<typeof profileSchema>;
export type WatchSettings = RecordFields<WatchSettingsRecord>;

/** The profile travels as two records, so that a watch that edits the name keeps club and team. */
export type ProfileRecords = {
  profile: ProfileRecord | null;
  details: ProfileDetailsRecord | null;
};

const DEFAULT_WATCH_SETTINGS: WatchSettings = {
  buttonScale: 1,
  haptics: true,
  defaultEnds: 8,
  gameFormat: "fours",
};

export function readProfile({ profile, details }: ProfileRecords): Profile {
  return {
    displayName: profile?.displayName ?? null,
    club: details?.club ?? null,
    team: details?.team ?? null,
  };
}

export function readWatchSettings(record: WatchSettingsRecord | null): WatchSettings {
  const { buttonScale, haptics, defaultEnds, gameFormat } = record ?? DEFAULT_WATCH_SETTINGS;
  return { buttonScale, haptics, defaultEnds, gameFormat };
}
