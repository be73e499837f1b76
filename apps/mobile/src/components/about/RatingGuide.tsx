import { SHOT_RESULTS } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Card, Text } from "../common";
import { ResultRing } from "../game";

export function RatingGuide() {
  const { t } = useTranslation(["about", "game"]);
  return (
    <Card title={t("rating.title")} subtitle={t("rating.subtitle")}>
      {SHOT_RESULTS.map((result) => (
        <View key={result} accessible className="flex-row items-center gap-3.5">
          <ResultRing result={result} size={40} />
          <View className="flex-1">
            <Text weight="semibold">{t(`game:rating.${result}`)}</Text>
            <Text variant="secondary">{t(`rating.${result}`)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
