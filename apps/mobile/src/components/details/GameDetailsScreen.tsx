import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { useGameWithDraft } from "../../queries/gameDetailsQueries";
import { CloseScreenButton, ErrorState, Screen, Skeleton, StackHeader } from "../common";
import { GameNotFound } from "../game";
import { GameDetailsForm } from "./GameDetailsForm";

export function GameDetailsScreen({ route }: StackScreenProps<"GameDetails">) {
  const { t } = useTranslation(["details", "common"]);
  const { data, status, refetch } = useGameWithDraft(route.params.gameId);

  if (data) return <GameDetailsForm game={data.game} initialDraft={data.draft} />;
  return (
    <Screen>
      <StackHeader
        title={t("title")}
        leading={<CloseScreenButton label={t("common:actions.close")} />}
      />
      {status === "pending" && <Skeleton heights={[72, 72, 72, 72, 72]} />}
      {status === "error" && <ErrorState onRetry={refetch} />}
      {status === "success" && <GameNotFound />}
    </Screen>
  );
}
