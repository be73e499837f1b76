import { type Game, getCurrentEndNumber, getCurrentHammer } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { Icon, Text } from "@shotstone/mobile/src/components/common";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Hammer from "lucide-react-native/icons/hammer";
import { Pressable, View } from "react-native";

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
  /** Opens the logger's second page, to which a watch swipes. */
  onPress: () => void;
};

export function LoggerHeader({ game, stoneWarning, isCollapsed, onPress }: LoggerHeaderProps) {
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
    "More",
  ].join(", ");

  const pips = shots.map((shot) => (
    <View key={shot.id} className="-mr-0.5 h-1.5 w-1.5 rounded-full bg-accent" />
  ));

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className="items-center pt-1 active:opacity-60"
    >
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
        <Icon icon={ChevronRight} size={17} />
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
    </Pressable>
  );
}
