import { z } from "zod";

import { SIDES } from "../game/side";
import {
  idSchema,
  makeOptional,
  recordHeaderSchema,
  sequenceNumberSchema,
  timestampSchema,
} from "../record/fieldSchemas";
import { findPointsError, MAX_END_POINTS, SCORERS } from "./endScore";

export const endRecordSchema = recordHeaderSchema
  .extend({
    recordType: z.literal("end"),
    gameId: idSchema,
    number: sequenceNumberSchema,
    scorer: makeOptional(z.enum(SCORERS)),
    points: z.int(),
    hammer: z.enum(SIDES),
    startedAt: timestampSchema,
    closedAt: makeOptional(timestampSchema),
  })
  .superRefine((end, context) => {
    const message = findPointsError(end.scorer, end.points, MAX_END_POINTS.fours);
    if (message) context.addIssue({ code: "custom", path: ["points"], message });
  });

export type EndRecord = z.infer<typeof endRecordSchema>;
