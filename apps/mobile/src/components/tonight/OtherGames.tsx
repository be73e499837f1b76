import { useNavigation } from "@react-navigation/native";
import type { GameSummary } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import { ListGroup, SectionHeader } from "../common";
import { GameRow } from "../game";

export function OtherGames({ games }: { games: GameSummary[] }) {
  const { t } = useTranslation("tonight");
  const navigation = useNavigation();

  if (games.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("otherGames")} />
      <ListGroup>
        {games.map((game) => (
          <GameRow
            key={game.id}
            game={game}
            onPress={() => navigation.navigate("Recap", { gameId: game.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
