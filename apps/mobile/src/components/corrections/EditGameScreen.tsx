import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { Screen, StackHeader } from "../common";
import { GameLoader } from "../game";
import { GameEditor } from "./GameEditor";

export function EditGameScreen({ route }: StackScreenProps<"EditGame">) {
  const { t } = useTranslation("scoring");

  return (
    <Screen width="wide">
      <StackHeader title={t("edit.title")} />
      <GameLoader gameId={route.params.gameId}>{(game) => <GameEditor game={game} />}</GameLoader>
    </Screen>
  );
}
