import {
  formatTimestamp,
  gameRecordSchema,
  MAX_END_POINTS,
  type PastGameInput,
  SCORERS,
} from "@shotstone/domain";
import dayjs from "dayjs";
import { z } from "zod";

/** Noon stays on the same date when the game is viewed from a nearby time zone. */
const START_HOUR = 12;

export const pastGameFormSchema = z
  .object({
    date: z.iso.date(),
    setup: gameRecordSchema.pick({ hammerFirstEnd: true, plannedEnds: true, gameFormat: true }),
    ends: z.array(z.object({ scorer: z.enum(SCORERS), points: z.int() })).min(1),
  })
  .refine(
    ({ setup, ends }) => ends.every(({ points }) => points <= MAX_END_POINTS[setup.gameFormat]),
    { path: ["ends"] },
  );

export type PastGameFormValues = z.infer<typeof pastGameFormSchema>;

export function buildPastGameInput(
  { date, setup, ends }: PastGameFormValues,
  now: number,
): PastGameInput {
  const startTime = Math.min(dayjs(date).hour(START_HOUR).valueOf(), now);
  return { ...setup, ends, startedAt: formatTimestamp(startTime) };
}
