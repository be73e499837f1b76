import { z } from "zod";

import {
  idSchema,
  makeOptional,
  recordHeaderSchema,
  timestampSchema,
} from "../record/fieldSchemas";
import { SIDES } from "./side";

export const GAME_FORMATS = ["fours", "doubles"] as const;

export type GameFormat = (typeof GAME_FORMATS)[number];

/** The lengths that the pickers offer. Records allow others. */
export const GAME_LENGTHS = [6, 8, 10] as const;

export const MAX_PLANNED_ENDS = 20;

export const plannedEndsSchema = z.int().min(1).max(MAX_PLANNED_ENDS);

export const gameRecordSchema = recordHeaderSchema.extend({
  recordType: z.literal("game"),
  startedAt: timestampSchema,
  endedAt: makeOptional(timestampSchema),
  status: z.enum(["live", "final", "abandoned"]),
  plannedEnds: plannedEndsSchema,
  hammerFirstEnd: z.enum(SIDES),
  gameFormat: z.enum(GAME_FORMATS),
  scoringDeviceId: idSchema,
});

export type GameRecord = z.infer<typeof gameRecordSchema>;

export type GameStatus = GameRecord["status"];

export type GameSetup = Pick<GameRecord, "hammerFirstEnd" | "plannedEnds" | "gameFormat">;
