import { type Game, type GameSetup, getLocalDate } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useRef } from "react";
import {
  type ControllerRenderProps,
  type UseFormReturn,
  useController,
  useForm,
} from "react-hook-form";

import { useAddPastGame } from "../../queries/scoringQueries";
import { useServices } from "../../services/ServicesContext";
import { createFormResolver } from "../common";
import { buildPreviewGame } from "./buildPreviewGame";
import { buildPastGameInput, type PastGameFormValues, pastGameFormSchema } from "./pastGameForm";

type PastGameFormState = {
  form: UseFormReturn<PastGameFormValues>;
  today: string;
  date: ControllerRenderProps<PastGameFormValues, "date">;
  ends: ControllerRenderProps<PastGameFormValues, "ends">;
  endsError: string | null;
  setup: GameSetup;
  previewGame: Game;
  updateSetup(changes: Partial<GameSetup>): void;
  saveGame(values: PastGameFormValues): Promise<void>;
  getSavedGameId(): string;
};

export function usePastGameForm(): PastGameFormState {
  const { t } = useTranslation("scoring");
  const { clock } = useServices();
  const addPastGame = useAddPastGame();
  const savedGameIdRef = useRef("");
  const today = getLocalDate(clock.getTime());

  const form = useForm<PastGameFormValues>({
    resolver: createFormResolver(pastGameFormSchema),
    defaultValues: {
      date: today,
      setup: { hammerFirstEnd: "us", plannedEnds: 8, gameFormat: "fours" },
      ends: [],
    },
  });
  const { field: date } = useController({ control: form.control, name: "date" });
  const { field: setup } = useController({ control: form.control, name: "setup" });
  const { field: ends, fieldState } = useController({ control: form.control, name: "ends" });
  const endsErrorKey = ends.value.length === 0 ? "pastGame.noEnds" : "pastGame.tooManyPoints";

  async function saveGame(values: PastGameFormValues): Promise<void> {
    const input = buildPastGameInput(values, clock.getTime());
    savedGameIdRef.current = await addPastGame.mutateAsync(input);
  }

  return {
    form,
    today,
    date,
    ends,
    endsError: fieldState.invalid ? t(endsErrorKey) : null,
    setup: setup.value,
    previewGame: buildPreviewGame(setup.value, ends.value),
    updateSetup: (changes) => setup.onChange({ ...setup.value, ...changes }),
    saveGame,
    getSavedGameId: () => savedGameIdRef.current,
  };
}
