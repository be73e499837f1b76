import { calculateShooting, type GameSplit, type Position } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Card, Text } from "../common";
import { formatRecord, useShootingText } from "../game";
import { describeRecord } from "./describeRecord";

function PositionRow({ value: position, counts }: GameSplit<Position>) {
  const { t } = useTranslation(["card", "game"]);
  const shooting = calculateShooting(counts);
  const name = t(`game:position.${position}`);
  const { percent, shots, accessibilityLabel } = useShootingText(t("shooting"), shooting);

  return (
    <View
      accessible
      role="img"
      aria-label={`${describeRecord(t, name, counts)}. ${accessibilityLabel}`}
      className="flex-row items-center gap-3 border-border border-t py-2.5"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size={15}>{name}</Text>
        <Text variant="heading" weight="bold">
          {formatRecord(counts)}
        </Text>
      </View>
      <View className="min-w-[30%] items-end">
        <Text variant="heading" weight="bold">
          {percent}
        </Text>
        <Text variant="caption">{shots}</Text>
      </View>
    </View>
  );
}

export function PositionCard({ splits }: { splits: GameSplit<Position>[] }) {
  const { t } = useTranslation("card");

  if (splits.length === 0) return null;
  return (
    <Card
      title={t("positions.title")}
      trailing={<Text variant="caption">{t("positions.legend")}</Text>}
    >
      <View className="-mb-2.5">
        {splits.map((split) => (
          <PositionRow key={split.value} {...split} />
        ))}
      </View>
    </Card>
  );
}
