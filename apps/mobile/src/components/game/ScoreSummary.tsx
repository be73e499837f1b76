import {
  type Game,
  getCurrentEndNumber,
  getCurrentHammer,
  getGameDuration,
  isPastPlannedEnds,
  MINUTE_MS,
  type Side,
} from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import Hammer from "lucide-react-native/icons/hammer";
import { View } from "react-native";

import { Icon, Text } from "../common";
import { getScoreColor } from "./getScoreColor";

function LiveProgress({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const hammerSide = t(`side.${getCurrentHammer(game)}`);

  return (
    <>
      <Text variant="heading" className="text-center">
        {isPastPlannedEnds(game)
          ? t("end.extra")
          : t("end.ofPlanned", {
              number: getCurrentEndNumber(game),
              plannedEnds: game.plannedEnds,
            })}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t("scoreboard.hammer", { side: hammerSide })}
        className="flex-row items-center gap-1"
      >
        <Icon icon={Hammer} size={13} />
        <Text variant="caption" size={13}>
          {hammerSide}
        </Text>
      </View>
    </>
  );
}

function FinalProgress({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const { formatDuration } = useFormatters();
  const durationMs = getGameDuration(game);

  return (
    <>
      <Text variant="heading">{t("scoreboard.final")}</Text>
      {durationMs >= MINUTE_MS && (
        <Text variant="caption" size={13}>
          {formatDuration(durationMs)}
        </Text>
      )}
    </>
  );
}

function TeamScore({ game, side }: { game: Game; side: Side }) {
  const { t } = useTranslation("game");
  const points = game.score[side];

  return (
    <View
      accessible
      role="img"
      aria-label={t("scoreboard.teamScore", { name: t(`side.${side}`), points })}
      className={side === "us" ? "items-start" : "items-end"}
      // Equal widths keep the middle column centred when only one score has two digits.
      style={{ minWidth: Math.max(game.score.us, game.score.them) >= 10 ? 78 : 44 }}
    >
      <Text variant="score" color={getScoreColor(game, side)}>
        {points}
      </Text>
    </View>
  );
}

/** Both scores and team names, around the current end or the final duration. */
export function ScoreSummary({ game }: { game: Game }) {
  const { t } = useTranslation("game");

  return (
    <View>
      <View className="flex-row items-center gap-1">
        <TeamScore game={game} side="us" />
        <View className="flex-1 items-center">
          {game.status === "live" ? <LiveProgress game={game} /> : <FinalProgress game={game} />}
        </View>
        <TeamScore game={game} side="them" />
      </View>
      <View className="-mt-1 flex-row gap-4">
        <Text weight="medium" numberOfLines={2} className="flex-1">
          {game.details.team ?? t("side.us")}
        </Text>
        <Text weight="medium" numberOfLines={2} className="flex-1 text-right">
          {game.details.opponent ?? t("side.them")}
        </Text>
      </View>
    </View>
  );
}
