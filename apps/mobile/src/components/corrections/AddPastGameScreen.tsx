import { getLocalDate, isPastPlannedEnds } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useRef } from "react";
import { useController, useForm } from "react-hook-form";

import type { StackScreenProps } from "../../navigation/routes";
import { useAddPastGame } from "../../queries/scoringQueries";
import { useServices } from "../../services/ServicesContext";
import { createFormResolver, DateField, FieldError, FieldLabel, FormScreen } from "../common";
import { Linescore, ScoreboardPanel } from "../game";
import { GameOptionFields } from "../scoring/GameOptionFields";
import { buildPreviewGame } from "./buildPreviewGame";
import { FirstHammerField } from "./FirstHammerField";
import { LinescoreKeypad } from "./LinescoreKeypad";
import { buildPastGameInput, type PastGameFormValues, pastGameFormSchema } from "./pastGameForm";

export function AddPastGameScreen({ navigation }: StackScreenProps<"AddPastGame">) {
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
  const previewGame = buildPreviewGame(setup.value, ends.value);
  const endsError = t(ends.value.length === 0 ? "pastGame.noEnds" : "pastGame.tooManyPoints");

  async function saveGame(values: PastGameFormValues): Promise<void> {
    const input = buildPastGameInput(values, clock.getTime());
    savedGameIdRef.current = await addPastGame.mutateAsync(input);
  }

  return (
    <FormScreen
      title={t("pastGame.title")}
      form={form}
      onSubmit={saveGame}
      onSaved={() => navigation.replace("Recap", { gameId: savedGameIdRef.current })}
    >
      <DateField
        label={t("pastGame.date")}
        value={date.value}
        maximumDate={today}
        onChange={date.onChange}
      />
      <FirstHammerField
        value={setup.value.hammerFirstEnd}
        onChange={(hammerFirstEnd) => setup.onChange({ ...setup.value, hammerFirstEnd })}
      />
      <FieldLabel
        label={
          isPastPlannedEnds(previewGame)
            ? t("pastGame.extraEnd")
            : t("pastGame.nextEnd", { number: ends.value.length + 1 })
        }
      />
      {fieldState.invalid && <FieldError error={endsError} />}
      <ScoreboardPanel hasRings={false}>
        <Linescore game={previewGame} />
      </ScoreboardPanel>
      <LinescoreKeypad
        gameFormat={setup.value.gameFormat}
        ends={ends.value}
        onChange={ends.onChange}
      />
      <GameOptionFields
        options={setup.value}
        onChange={(changes) => setup.onChange({ ...setup.value, ...changes })}
      />
    </FormScreen>
  );
}
