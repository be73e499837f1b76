import { type Game, type GameDetailsDraft, gameDetailsSchema } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";

import { useSaveDetailsDraft } from "../../queries/gameDetailsQueries";
import { createFormResolver, FormScreen, SectionHeader } from "../common";
import { DetailsTextField } from "./DetailsTextField";
import { GameHeading } from "./GameHeading";
import { LeagueField } from "./LeagueField";
import { NameField } from "./NameField";
import { PositionField } from "./PositionField";
import { SeasonField } from "./SeasonField";

type GameDetailsFormProps = { game: Game; initialDraft: GameDetailsDraft };

export function GameDetailsForm({ game, initialDraft }: GameDetailsFormProps) {
  const { t } = useTranslation("details");
  // A sync reloads initialDraft. Edits are measured against the draft that the user was shown.
  const [draft] = useState(initialDraft);
  const saveDetails = useSaveDetailsDraft(game.id, draft);
  const form = useForm({
    defaultValues: draft.values,
    resolver: createFormResolver(gameDetailsSchema),
    mode: "onChange",
  });

  return (
    <FormScreen
      title={t("title")}
      form={form}
      onSubmit={(details) => saveDetails.mutateAsync(details)}
    >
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
