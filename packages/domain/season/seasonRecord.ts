import { z } from "zod";

import { dateSchema, makeOptional, recordHeaderSchema, textSchema } from "../record/fieldSchemas";
import { areDatesInOrder, type seasonInputSchema } from "./seasonInputSchema";

export const seasonRecordSchema = recordHeaderSchema
  .extend({
    recordType: z.literal("season"),
    name: textSchema,
    startDate: makeOptional(dateSchema),
    endDate: makeOptional(dateSchema),
  })
  .refine((season) => season.deleted || season.name !== null, {
    path: ["name"],
    message: "name must not be empty unless deleted is true",
  })
  .refine(areDatesInOrder, {
    path: ["endDate"],
    message: "endDate must not be before startDate",
  });

export type SeasonRecord = z.infer<typeof seasonRecordSchema>;

export type SeasonInput = z.infer<typeof seasonInputSchema>;

export type Season = SeasonInput & { id: string };
