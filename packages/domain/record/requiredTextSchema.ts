import { z } from "zod";

import { textSchema } from "./fieldSchemas";

/** Text that `textSchema` accepts and that is not empty. */
export const requiredTextSchema = z
  .string()
  .trim()
  .min(1)
  .refine((text) => textSchema.safeParse(text).success);
