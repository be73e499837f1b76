import { z } from "zod";

import {
  idSchema,
  recordHeaderSchema,
  sequenceNumberSchema,
  timestampSchema,
} from "../record/fieldSchemas";

export const SHOT_CALLS = ["draw", "hit"] as const;
export const SHOT_TURNS = ["in", "out"] as const;
export const SHOT_RESULTS = ["perfect", "good", "fair", "poor", "miss"] as const;

export type ShotCall = (typeof SHOT_CALLS)[number];
export type ShotTurn = (typeof SHOT_TURNS)[number];
export type ShotResult = (typeof SHOT_RESULTS)[number];

/** The three taps. */
export type ShotInput = { call: ShotCall; turn: ShotTurn; result: ShotResult };

export const SHOT_POINTS: Record<ShotResult, number> = {
  perfect: 4,
  good: 3,
  fair: 2,
  poor: 1,
  miss: 0,
};

/** A team throws this many stones in an end. Logging more is allowed, with a warning. */
export const STONES_PER_END = 8;

export const shotRecordSchema = recordHeaderSchema.extend({
  recordType: z.literal("shot"),
  gameId: idSchema,
  endId: idSchema,
  seq: sequenceNumberSchema,
  call: z.enum(SHOT_CALLS),
  turn: z.enum(SHOT_TURNS),
  result: z.enum(SHOT_RESULTS),
  loggedAt: timestampSchema,
});

export type ShotRecord = z.infer<typeof shotRecordSchema>;
