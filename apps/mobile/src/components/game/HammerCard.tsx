import { calculateHammerFigures, type GameCounts } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Card, Text } from "../common";
import { HammerRow } from "./HammerRow";

const FIGURE_NAMES = [
  "conversion",
  "forces",
  "steals",
  "forceEfficiency",
  "stealEfficiency",
  "stealDefence",
] as const;

export function HammerCard({ counts }: { counts: GameCounts }) {
  const { t } = useTranslation("game");
  const usFigures = calculateHammerFigures(counts, "us");
  const themFigures = calculateHammerFigures(counts, "them");

  return (
    <Card>
      <View className="flex-row items-center">
        <Text
          aria-hidden
          variant="caption"
          weight="semibold"
          className="flex-1 uppercase tracking-[0.8px]"
        >
          {t("side.us")}
        </Text>
        <Text role="heading" variant="heading">
          {t("hammer.title")}
        </Text>
        <Text
          aria-hidden
          variant="caption"
          weight="semibold"
          className="flex-1 text-right uppercase tracking-[0.8px]"
        >
          {t("side.them")}
        </Text>
      </View>
      <View className="-mb-3">
        {FIGURE_NAMES.map((name) => (
          <HammerRow key={name} name={name} us={usFigures[name]} them={themFigures[name]} />
        ))}
      </View>
    </Card>
  );
}
