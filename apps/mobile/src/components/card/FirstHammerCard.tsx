import { calculatePercent, countGames, type GameSplit, type Side } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Card } from "../common";
import { formatRecord } from "../game";
import { describeRecord } from "./describeRecord";
import { FigureTile } from "./FigureTile";

export function FirstHammerCard({ splits }: { splits: GameSplit<Side>[] }) {
  const { t } = useTranslation("card");
  const { formatPercent } = useFormatters();

  return (
    <Card title={t("firstHammer.title")}>
      <View className="flex-row gap-1.5">
        {splits.map(({ value: side, counts }) => (
          <FigureTile
            key={side}
            label={t(`firstHammer.${side}`)}
            value={formatRecord(counts)}
            detail={t("firstHammer.winRate", {
              percent: formatPercent(calculatePercent(counts.wins, countGames(counts))),
            })}
            accessibilityLabel={describeRecord(t, t(`firstHammer.${side}`), counts)}
          />
        ))}
      </View>
    </Card>
  );
}
