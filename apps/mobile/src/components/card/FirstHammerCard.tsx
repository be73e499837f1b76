import { calculatePercent, countGames, type GameSplit, type Side } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Card, Text } from "../common";
import { formatRecord } from "../game";
import { describeRecord } from "./describeRecord";

export function FirstHammerCard({ splits }: { splits: GameSplit<Side>[] }) {
  const { t } = useTranslation("card");
  const { formatPercent } = useFormatters();

  return (
    <Card title={t("firstHammer.title")}>
      <View className="flex-row gap-1.5">
        {splits.map(({ value: side, counts }) => (
          <View
            key={side}
            accessible
            role="img"
            aria-label={describeRecord(t, t(`firstHammer.${side}`), counts)}
            className="flex-1 items-center rounded-tile bg-surface-secondary px-1 py-2.5"
          >
            <Text variant="secondary" className="text-center">
              {t(`firstHammer.${side}`)}
            </Text>
            <Text variant="figure" size={19} numberOfLines={1} adjustsFontSizeToFit>
              {formatRecord(counts)}
            </Text>
            <Text variant="caption" className="text-center">
              {t("firstHammer.winRate", {
                percent: formatPercent(calculatePercent(counts.wins, countGames(counts))),
              })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
