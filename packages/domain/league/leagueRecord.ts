import { z } from "zod";

import { idSchema, makeOptional, recordHeaderSchema, textSchema } from "../record/fieldSchemas";

export const leagueRecordSchema = recordHeaderSchema
  .extend({ recordType: z.literal("league"), name: textSchema, seasonId: makeOptional(idSchema) })
  .refine((league) => league.deleted || league.name !== null, {
    path: ["name"],
    message: "name must not be empty unless deleted is true",
  });

export type LeagueRecord = z.infer<typeof leagueRecordSchema>;

export type LeagueInput = { name: string; seasonId: string | null };

export type League = LeagueInput & { id: string };
