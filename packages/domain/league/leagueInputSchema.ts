import { z } from "zod";

import { idSchema } from "../record/fieldSchemas";
import { requiredTextSchema } from "../record/requiredTextSchema";

export const leagueInputSchema = z.object({
  name: requiredTextSchema,
  seasonId: idSchema.nullable(),
});
