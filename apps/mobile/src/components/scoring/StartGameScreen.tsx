import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { useDefaultGameOptions } from "../../queries/scoringQueries";
import { ErrorState, Screen, Skeleton, StackHeader } from "../common";
import { StartGameForm } from "./StartGameForm";

export function StartGameScreen({ navigation }: StackScreenProps<"StartGame">) {
  const { t } = useTranslation("scoring");
  const defaultOptions = useDefaultGameOptions();

  return (
    <Screen>
      <StackHeader title={t("start.title")} />
      {defaultOptions.isPending && <Skeleton heights={[200, 72, 72]} />}
      {defaultOptions.isError && <ErrorState onRetry={defaultOptions.refetch} />}
      {defaultOptions.isSuccess && (
        <StartGameForm
          defaultOptions={defaultOptions.data}
          onStarted={(gameId) => navigation.replace("KeepScore", { gameId })}
        />
      )}
    </Screen>
  );
}
