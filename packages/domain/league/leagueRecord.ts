import { z } from "zod";

import { idSchema, makeOptional, recordHeaderSchema, textSchema } from "../record/fieldSchemas";
import type { leagueInputSchema } from "./leagueInputSchema";

export const leagueRecordSchema = recordHeaderSchema
  .extend({ recordType: z.literal("league"), name: textSchema, seasonId: makeOptional(idSchema) })
  .refine((league) => league.deleted || league.name !== null, {
    path: ["name"],
    message: "name must not be empty unless deleted is true",
  });

export type LeagueRecord = z.infer<typeof leagueRecordSchema>;

export type LeagueInput = z.infer<typeof leagueInputSchema>;

export type League = LeagueInput & { id: string };
