import type { Game, GameDetailsDraft } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { FormProvider } from "react-hook-form";

import { FormScreen, SectionHeader } from "../common";
import { DetailsTextField } from "./DetailsTextField";
import { GameHeading } from "./GameHeading";
import { LeagueField } from "./LeagueField";
import { NameField } from "./NameField";
import { PositionField } from "./PositionField";
import { SeasonField } from "./SeasonField";
import { useGameDetailsForm } from "./useGameDetailsForm";

type GameDetailsFormProps = { game: Game; initialDraft: GameDetailsDraft };

export function GameDetailsForm({ game, initialDraft }: GameDetailsFormProps) {
  const { t } = useTranslation("details");
  const { form, saveDetails } = useGameDetailsForm(game.id, initialDraft);

  return (
    <FormScreen title={t("title")} form={form} onSubmit={saveDetails}>
      <GameHeading game={game} />
      <FormProvider {...form}>
        <NameField name="opponent" nextField="event" />
        <NameField name="event" nextField="sheet" />
        <DetailsTextField name="sheet" nextField="notes" />
        <DetailsTextField name="notes" />
        <SectionHeader title={t("sections.groups")} />
        <SeasonField gameStartedAt={game.startedAt} />
        <LeagueField />
        <SectionHeader title={t("sections.team")} />
        <NameField name="club" nextField="team" />
        <NameField name="team" />
        <PositionField />
      </FormProvider>
    </FormScreen>
  );
}
