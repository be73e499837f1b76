import { useNavigation } from "@react-navigation/native";
import type { GameSummary } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { Pressable, View } from "react-native";

import { Card, Text } from "../common";
import { formatScore, ResultBadge } from "../game";

const SLOT_INDEXES = [0, 1, 2, 3, 4];

function EmptySlot() {
  return (
    <View className="h-9 w-1/5 items-center justify-center">
      <View className="h-2 w-2 rounded-full bg-border" />
    </View>
  );
}

function GameButton({ game }: { game: GameSummary }) {
  const { t } = useTranslation("game");
  const navigation = useNavigation();
  const score = formatScore(game.pointsFor, game.pointsAgainst);
  const date = useFormatters().formatLongDate(game.startedAt);
  const labelParts = [`${t(`result.${game.result}`)} ${score}`, game.opponent, date];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Recap", { gameId: game.id })}
      className="w-1/5 active:opacity-60"
    >
      {/* A collapsable view is flattened on a device, which drops its label. */}
      <View
        collapsable={false}
        role="img"
        aria-label={labelParts.filter(Boolean).join(", ")}
        className="items-center gap-1"
      >
        <ResultBadge result={game.result} />
        <Text variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
          {score}
        </Text>
      </View>
    </Pressable>
  );
}

export function LastFiveCard({ games }: { games: GameSummary[] }) {
  const { t } = useTranslation("card");

  return (
    <Card
      title={t("lastFive.title")}
      trailing={games.length > 1 && <Text variant="caption">{t("lastFive.order")}</Text>}
    >
      <View className="-mx-2 flex-row">
        {SLOT_INDEXES.map((index) => {
          const game = games[index];
          return game ? <GameButton key={index} game={game} /> : <EmptySlot key={index} />;
        })}
      </View>
    </Card>
  );
}
