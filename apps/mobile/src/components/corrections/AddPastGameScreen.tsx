import { isPastPlannedEnds } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { DateField, FieldError, FieldLabel, FormScreen } from "../common";
import { Linescore, ScoreboardPanel } from "../game";
import { GameOptionFields } from "../scoring/GameOptionFields";
import { FirstHammerField } from "./FirstHammerField";
import { LinescoreKeypad } from "./LinescoreKeypad";
import { usePastGameForm } from "./usePastGameForm";

export function AddPastGameScreen({ navigation }: StackScreenProps<"AddPastGame">) {
  const { t } = useTranslation("scoring");
  const {
    form,
    today,
    date,
    ends,
    endsError,
    setup,
    previewGame,
    updateSetup,
    saveGame,
    getSavedGameId,
  } = usePastGameForm();

  return (
    <FormScreen
      title={t("pastGame.title")}
      form={form}
      onSubmit={saveGame}
      onSaved={() => navigation.replace("Recap", { gameId: getSavedGameId() })}
    >
      <DateField
        label={t("pastGame.date")}
        value={date.value}
        maximumDate={today}
        onChange={date.onChange}
      />
      <FirstHammerField
        value={setup.hammerFirstEnd}
        onChange={(hammerFirstEnd) => updateSetup({ hammerFirstEnd })}
      />
      <FieldLabel
        label={
          isPastPlannedEnds(previewGame)
            ? t("pastGame.extraEnd")
            : t("pastGame.nextEnd", { number: ends.value.length + 1 })
        }
      />
      {endsError && <FieldError error={endsError} />}
      <ScoreboardPanel hasRings={false}>
        <Linescore game={previewGame} />
      </ScoreboardPanel>
      <LinescoreKeypad gameFormat={setup.gameFormat} ends={ends.value} onChange={ends.onChange} />
      <GameOptionFields options={setup} onChange={updateSetup} />
    </FormScreen>
  );
}
