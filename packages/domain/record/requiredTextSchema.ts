import { z } from "zod";

import { textSchema } from "./fieldSchemas";

/** `textSchema` reads empty text as null, which this rejects. */
export const requiredTextSchema = z.string().pipe(textSchema).pipe(z.string());
