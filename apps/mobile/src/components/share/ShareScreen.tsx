import type { CardFilter } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { useCard } from "../../queries/cardQueries";
import { useGame } from "../../queries/gameQueries";
import { useProfile } from "../../queries/profileQueries";
import { Screen, StackHeader } from "../common";
import { GameNotFound } from "../game";
import { ShareComposer } from "./ShareComposer";
import { ShareFallback } from "./ShareFallback";

function GameShare({ gameId }: { gameId: string }) {
  const gameQuery = useGame(gameId);
  const profileQuery = useProfile();
  const { data: game } = gameQuery;
  const { data: profile } = profileQuery;

  if (game === null) {
    return (
      <Screen>
        <GameNotFound />
      </Screen>
    );
  }
  if (!game || !profile) return <ShareFallback queries={[gameQuery, profileQuery]} />;
  return <ShareComposer subject={{ game, profile }} />;
}

function CardShare({ filter }: { filter: CardFilter }) {
  const cardQuery = useCard(filter);

  if (!cardQuery.data) return <ShareFallback queries={[cardQuery]} />;
  return <ShareComposer subject={{ card: cardQuery.data }} />;
}

export function ShareScreen({ route: { params } }: StackScreenProps<"Share">) {
  const { t } = useTranslation();

  return (
    <>
      <StackHeader title={t("actions.share")} />
      {"gameId" in params ? (
        <GameShare gameId={params.gameId} />
      ) : (
        <CardShare filter={params.cardFilter} />
      )}
    </>
  );
}
