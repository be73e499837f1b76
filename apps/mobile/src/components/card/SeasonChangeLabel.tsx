import { useTranslation } from "@shotstone/i18n";
import Equal from "lucide-react-native/icons/equal";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { View } from "react-native";

import type { SeasonChange } from "../../repositories/history/cardRepository";
import { Icon, Text } from "../common";

const DIRECTION_ICONS = { up: TrendingUp, down: TrendingDown, equal: Equal };

function getDirection(percentChange: number): keyof typeof DIRECTION_ICONS {
  if (percentChange === 0) return "equal";
  return percentChange > 0 ? "up" : "down";
}

export function SeasonChangeLabel({ change }: { change: SeasonChange }) {
  const { t } = useTranslation("card");
  const direction = getDirection(change.percentChange);
  const color = direction === "up" ? "accent" : "textSecondary";
  const values = { count: Math.abs(change.percentChange), season: change.previousSeasonName };

  return (
    <View
      accessible
      role="img"
      aria-label={t(`seasonChange.spoken.${direction}`, values)}
      className="max-w-full flex-row items-center gap-1 pt-0.5"
    >
      <Icon icon={DIRECTION_ICONS[direction]} size={13} color={color} />
      <Text variant="caption" weight="medium" color={color} numberOfLines={2} className="shrink">
        {t(`seasonChange.${direction}`, values)}
      </Text>
    </View>
  );
}
