import { type LeagueInput, leagueInputSchema } from "@shotstone/domain";
import { type UseFormReturn, useForm } from "react-hook-form";

import { createFormResolver } from "../common";

export function useLeagueForm(defaultValues: LeagueInput): UseFormReturn<LeagueInput> {
  return useForm({
    defaultValues,
    resolver: createFormResolver(leagueInputSchema),
    mode: "onChange",
  });
}
