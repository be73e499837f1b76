import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Text } from "../common";

export function LinescoreLegend() {
  const { t } = useTranslation("game");
  return (
    <View aria-hidden className="-mt-1 flex-row items-center gap-1.5">
      <View className="h-[5px] w-[5px] rounded-full bg-text" />
      <Text variant="caption">{t("linescore.hammer")}</Text>
      <View className="ml-3 flex-row gap-0.5">
        <View className="h-2.5 w-2.5 rounded-[3px] bg-us" />
        <View className="h-2.5 w-2.5 rounded-[3px] bg-them" />
      </View>
      <Text variant="caption">{t("linescore.steal")}</Text>
    </View>
  );
}
