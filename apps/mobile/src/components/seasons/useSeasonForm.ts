import { type SeasonInput, seasonInputSchema } from "@shotstone/domain";
import { type UseFormReturn, useForm } from "react-hook-form";

import { createFormResolver } from "../common";

export function useSeasonForm(defaultValues: SeasonInput): UseFormReturn<SeasonInput> {
  return useForm({
    defaultValues,
    resolver: createFormResolver(seasonInputSchema),
    mode: "onChange",
  });
}
