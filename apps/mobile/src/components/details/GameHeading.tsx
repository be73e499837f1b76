import { type Game, getFinishedAt, hasStartTime } from "@shotstone/domain";
import { useFormatters } from "@shotstone/i18n";
import { View } from "react-native";

import { Text } from "../common";
import { formatScore, ScoreboardPanel, StatusPill } from "../game";

/** Says which game the form is about, since it may have no name yet. */
export function GameHeading({ game }: { game: Game }) {
  const { formatShortDate, formatTime } = useFormatters();

  return (
    <ScoreboardPanel>
      <View accessible className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="title">{formatScore(game.score.us, game.score.them)}</Text>
        <StatusPill game={game} />
        <View className="grow items-end">
          <Text variant="secondary" weight="medium" color="text">
            {formatShortDate(game.startedAt)}
          </Text>
          {hasStartTime(game, getFinishedAt(game)) && (
            <Text variant="caption">{formatTime(game.startedAt)}</Text>
          )}
        </View>
      </View>
    </ScoreboardPanel>
  );
}
