import { calculateShooting, type GameSummary, hasStartTime } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { Pressable, type PressableProps, View } from "react-native";

import { joinLabels, Text } from "../common";
import { formatScore } from "./formatScore";
import { ResultBadge } from "./ResultBadge";

type GameRowProps = Omit<PressableProps, "children" | "className"> & {
  game: GameSummary;
  /** Shown after the date when the game has no event. */
  leagueName?: string | null;
  isSelected?: boolean;
};

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function GameRow({ game, leagueName, isSelected = false, ...pressableProps }: GameRowProps) {
  const { t } = useTranslation("game");
  const { formatPercent, formatShortDate, formatTime, formatWeekday } = useFormatters();
  const { startedAt } = game;
  const result = game.status === "live" ? "live" : game.result;
  const weekday = capitalizeFirstLetter(formatWeekday(startedAt));
  const title =
    game.opponent ??
    (hasStartTime(game, game.finishedAt) ? `${weekday}, ${formatTime(startedAt)}` : weekday);
  const subtitle = joinLabels([
    formatShortDate(startedAt),
    game.event ?? leagueName ?? (game.gameFormat === "doubles" && t("gameFormat.doubles")),
  ]);
  const score = formatScore(game.pointsFor, game.pointsAgainst);
  const { percent } = calculateShooting(game);
  const shooting = percent === null ? null : formatPercent(percent);
  const spokenParts = [title, `${t(`result.${result}`)} ${score}`, subtitle, shooting];

  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      {...pressableProps}
      className={
        isSelected
          ? "bg-accent-tint active:bg-accent-tint"
          : "bg-surface active:bg-surface-secondary"
      }
    >
      {/* A collapsable view is flattened on a device, which drops its label. */}
      <View
        collapsable={false}
        role="img"
        aria-label={spokenParts.filter(Boolean).join(", ")}
        className="min-h-16 flex-row items-center gap-3 px-4 py-2.5"
      >
        <ResultBadge result={result} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary" size={13} numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <View className="items-end">
          <Text size={19} weight="bold">
            {score}
          </Text>
          {shooting !== null && <Text variant="caption">{shooting}</Text>}
        </View>
      </View>
    </Pressable>
  );
}
