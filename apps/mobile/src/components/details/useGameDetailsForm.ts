import { type GameDetails, type GameDetailsDraft, gameDetailsSchema } from "@shotstone/domain";
import { useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import type { z } from "zod";

import { useSaveDetailsDraft } from "../../queries/gameDetailsQueries";
import { createFormResolver } from "../common";

type GameDetailsFormState = {
  form: UseFormReturn<z.input<typeof gameDetailsSchema>, unknown, GameDetails>;
  saveDetails(submitted: GameDetails): Promise<void>;
};

export function useGameDetailsForm(
  gameId: string,
  initialDraft: GameDetailsDraft,
): GameDetailsFormState {
  // A sync reloads initialDraft. Edits are measured against the draft that the user was shown.
  const [draft] = useState(initialDraft);
  const saveDraft = useSaveDetailsDraft(gameId);
  const form = useForm({
    defaultValues: draft.values,
    resolver: createFormResolver(gameDetailsSchema),
    mode: "onChange",
  });

  function saveDetails(submitted: GameDetails): Promise<void> {
    const isSeasonChosen = form.getFieldState("seasonId").isTouched;
    return saveDraft.mutateAsync({ draft: { ...draft, isSeasonChosen }, submitted });
  }

  return { form, saveDetails };
}
