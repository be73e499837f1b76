import {
  calculateShooting,
  type GameCounts,
  getShotType,
  SHOT_CALLS,
  SHOT_TURNS,
  SHOT_TYPES,
  type ShotCall,
  type ShotTurn,
} from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Card, Text } from "../common";
import { useShootingText } from "./useShootingText";

type CellProps = { counts: GameCounts; call: ShotCall; turn: ShotTurn; bestPercent: number };

function Cell({ counts, call, turn, bestPercent }: CellProps) {
  const { t } = useTranslation("game");
  const shooting = calculateShooting(counts, getShotType(call, turn));
  const split = `${t(`call.${call}`)}, ${t(`turn.${turn}`).toLowerCase()}`;
  const { percent, shots, accessibilityLabel } = useShootingText(split, shooting);
  const isBest = bestPercent > 0 && shooting.percent === bestPercent;

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className={`flex-1 items-center rounded-tile py-2 ${isBest ? "bg-accent-tint" : "bg-surface-secondary"}`}
    >
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {percent}
      </Text>
      <Text variant="caption" className="text-center">
        {shots}
      </Text>
    </View>
  );
}

/** The call × turn table, with the best combination tinted. */
export function CallTurnCard({ counts }: { counts: GameCounts }) {
  const { t } = useTranslation("game");
  const bestPercent = Math.max(
    ...SHOT_TYPES.map((shotType) => calculateShooting(counts, shotType).percent ?? 0),
  );

  if (calculateShooting(counts).shotCount === 0) return null;
  return (
    <Card title={t("shooting.callAndTurn")}>
      <View className="-mt-1 gap-1.5">
        <View aria-hidden className="flex-row gap-1.5">
          <View className="w-[76px]" />
          {SHOT_TURNS.map((turn) => (
            <Text key={turn} variant="caption" className="flex-1 text-center">
              {t(`turn.${turn}`)}
            </Text>
          ))}
        </View>
        {SHOT_CALLS.map((call) => (
          <View key={call} className="flex-row gap-1.5">
            <Text
              aria-hidden
              size={15}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="w-[76px] self-center"
            >
              {t(`call.${call}`)}
            </Text>
            {SHOT_TURNS.map((turn) => (
              <Cell key={turn} counts={counts} call={call} turn={turn} bestPercent={bestPercent} />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
