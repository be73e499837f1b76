import { zodResolver } from "@hookform/resolvers/zod";
import { type SeasonInput, seasonInputSchema } from "@shotstone/domain";
import { type UseFormReturn, useForm } from "react-hook-form";

export function useSeasonForm(defaultValues: SeasonInput): UseFormReturn<SeasonInput> {
  return useForm({ defaultValues, resolver: zodResolver(seasonInputSchema), mode: "onChange" });
}
