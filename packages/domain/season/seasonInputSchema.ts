import { z } from "zod";

import { dateSchema } from "../record/fieldSchemas";
import { requiredTextSchema } from "../record/requiredTextSchema";

type SeasonDates = { startDate: string | null; endDate: string | null };

export function areDatesInOrder({ startDate, endDate }: SeasonDates): boolean {
  return !startDate || !endDate || startDate <= endDate;
}

export const seasonInputSchema = z
  .object({
    name: requiredTextSchema,
    startDate: dateSchema.nullable(),
    endDate: dateSchema.nullable(),
  })
  // Without `when`, an invalid name would hide this error.
  .refine(areDatesInOrder, { path: ["endDate"], when: () => true });
