import { useTranslation } from "@shotstone/i18n";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common";
import { ScoreboardPanel, StoneLogo } from "../game";

type BrandPanelProps = { caption: string; children: ReactNode };

/** A scoreboard panel headed by the app's logo and name. */
export function BrandPanel({ caption, children }: BrandPanelProps) {
  const { t } = useTranslation();
  return (
    <ScoreboardPanel>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-2">
          <StoneLogo size={24} />
          <Text variant="heading">{t("appName")}</Text>
        </View>
        <Text variant="secondary">{caption}</Text>
      </View>
      {children}
    </ScoreboardPanel>
  );
}
