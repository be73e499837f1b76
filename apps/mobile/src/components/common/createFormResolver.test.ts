import { expect, test } from "vitest";
import { z } from "zod";

import { createFormResolver } from "./createFormResolver";

const resolveForm = createFormResolver(
  z.object({ name: z.string().trim(), setup: z.object({ plannedEnds: z.int().min(1) }) }),
);

test("valid values are returned as the schema transforms them", () => {
  const result = resolveForm({ name: " Roy ", setup: { plannedEnds: 8 } }, null, { fields: {} });

  expect(result).toEqual({ values: { name: "Roy", setup: { plannedEnds: 8 } }, errors: {} });
});

test("an error is nested under the path of its field", () => {
  const result = resolveForm({ name: "Roy", setup: { plannedEnds: 0 } }, null, { fields: {} });

  expect(result.errors).toMatchObject({ setup: { plannedEnds: { type: "too_small" } } });
});
