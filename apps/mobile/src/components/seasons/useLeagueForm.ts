import { zodResolver } from "@hookform/resolvers/zod";
import { type LeagueInput, leagueInputSchema } from "@shotstone/domain";
import { type UseFormReturn, useForm } from "react-hook-form";

export function useLeagueForm(defaultValues: LeagueInput): UseFormReturn<LeagueInput> {
  return useForm({ defaultValues, resolver: zodResolver(leagueInputSchema), mode: "onChange" });
}
