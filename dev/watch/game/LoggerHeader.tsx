import { type Game, getCurrentEndNumber, getCurrentHammer } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { Icon, Text } from "@shotstone/mobile/src/components/common";
import Hammer from "lucide-react-native/icons/hammer";
import { View } from "react-native";

import { useWatchTime } from "../useWatchTime";

function Clocks({ game }: { game: Game }) {
  const { formatClock } = useFormatters();
  const now = useWatchTime();
  const startTimestamps = [game.startedAt, game.openEnd?.startedAt ?? game.lastActivityAt];

  return (
    <Text variant="secondary">
      {startTimestamps.map((startedAt) => formatClock(now - Date.parse(startedAt))).join(" · ")}
    </Text>
  );
}

type LoggerHeaderProps = {
  game: Game;
  stoneWarning: string | null;
  isCollapsed: boolean;
};

export function LoggerHeader({ game, stoneWarning, isCollapsed }: LoggerHeaderProps) {
  const { t } = useTranslation("scoring");
  const endNumber = getCurrentEndNumber(game);
  const hammer = getCurrentHammer(game);
  const shots = game.openEnd?.shots ?? [];
  const spokenLabel = [
    `End ${endNumber}`,
    `Us ${game.score.us}`,
    `Them ${game.score.them}`,
    hammer === "us" ? "We have the hammer" : "They have the hammer",
    t("stoneCount", { count: shots.length }),
  ].join(", ");

  const pips = shots.map((shot) => (
    <View key={shot.id} className="-mr-0.5 h-1.5 w-1.5 rounded-full bg-accent" />
  ));

  return (
    <View accessible role="img" aria-label={spokenLabel} className="items-center pt-1">
      <View className="flex-row items-center gap-1.5">
        <Text size={18} weight="semibold" color="textSecondary">{`E${endNumber}`}</Text>
        {hammer === "us" && <Icon icon={Hammer} size={17} color="us" />}
        <Text size={27} weight="bold">
          <Text size={27} weight="bold" color="us">
            {game.score.us}
          </Text>
          {` – ${game.score.them}`}
        </Text>
        {hammer === "them" && <Icon icon={Hammer} size={17} color="text" />}
        {isCollapsed && !stoneWarning && pips}
      </View>
      {stoneWarning !== null && (
        <Text variant="secondary" weight="semibold" color="danger">
          {stoneWarning}
        </Text>
      )}
      {!isCollapsed && !stoneWarning && (
        <View className="flex-row items-center gap-1.5">
          <Clocks game={game} />
          {pips}
        </View>
      )}
    </View>
  );
}
