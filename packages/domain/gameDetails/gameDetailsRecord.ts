import { v5 as createNameBasedUuid } from "uuid";
import { z } from "zod";

import {
  idSchema,
  makeOptional,
  notesSchema,
  recordHeaderSchema,
  textSchema,
} from "../record/fieldSchemas";

export const POSITIONS = ["lead", "second", "third", "fourth"] as const;

export type Position = (typeof POSITIONS)[number];

const GAME_DETAILS_NAMESPACE = "6f1d5c0e-8b7a-4c39-9d52-3e0a7b4f21c8";

/** Derived from `gameId`, so that two devices that save details offline write the same record. */
export function getGameDetailsId(gameId: string): string {
  return createNameBasedUuid(gameId, GAME_DETAILS_NAMESPACE);
}

export const gameDetailsSchema = z.object({
  opponent: textSchema,
  event: textSchema,
  sheet: textSchema,
  club: textSchema,
  team: textSchema,
  notes: notesSchema,
  seasonId: makeOptional(idSchema),
  leagueId: makeOptional(idSchema),
  position: makeOptional(z.enum(POSITIONS)),
});

export type GameDetails = z.infer<typeof gameDetailsSchema>;

export const EMPTY_GAME_DETAILS: GameDetails = gameDetailsSchema.parse({});

export const gameDetailsRecordSchema = recordHeaderSchema
  .extend({ recordType: z.literal("gameDetails"), gameId: idSchema, ...gameDetailsSchema.shape })
  .refine((details) => details.id === getGameDetailsId(details.gameId), {
    path: ["id"],
    message: "id must be the UUID v5 of gameId",
  });

export type GameDetailsRecord = z.infer<typeof gameDetailsRecordSchema>;
