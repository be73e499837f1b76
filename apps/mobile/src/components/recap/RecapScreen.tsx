import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { useGame } from "../../queries/gameQueries";
import { Screen, StackHeader } from "../common";
import { RecapActions } from "./RecapActions";
import { RecapBody } from "./RecapBody";

export function RecapScreen({ route, navigation }: StackScreenProps<"Recap">) {
  const { t } = useTranslation("recap");
  const { gameId } = route.params;
  const { data: game } = useGame(gameId);

  return (
    <Screen width="wide">
      <StackHeader title={t("title")} trailing={game && <RecapActions game={game} />} />
      <RecapBody gameId={gameId} onDeleted={navigation.goBack} />
    </Screen>
  );
}
