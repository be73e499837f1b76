import { useFormatters, useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { useSyncValue } from "../../device/useSyncState";
import { useStoredGameCount } from "../../queries/storedGameQueries";
import { useIsTablet, useLayoutWidth } from "../../theme";
import { Text } from "../common";
import { HouseIllustration } from "../game";
import { BrandPanel } from "../welcome/BrandPanel";

const HOUSE_WIDTH_FRACTION = 0.28;

function WaitingGames() {
  const { t } = useTranslation("unlock");
  const { formatNumber } = useFormatters();
  const { data: gameCount } = useStoredGameCount();
  const isSyncEnabled = useSyncValue("enabled");

  if (gameCount === undefined) return null;
  if (gameCount === 0) {
    return <Text variant="secondary">{t(isSyncEnabled ? "noGames" : "noGamesSyncOff")}</Text>;
  }
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <Text variant="title" size={36} color="us">
        {formatNumber(gameCount)}
      </Text>
      <Text weight="medium" className="flex-1">
        {t("waitingGames", { count: gameCount })}
      </Text>
    </View>
  );
}

export function UnlockHero() {
  const { t } = useTranslation("unlock");
  const isTablet = useIsTablet();
  const houseSize = useLayoutWidth() * HOUSE_WIDTH_FRACTION;

  return (
    <BrandPanel caption={t("noSubscription")}>
      <View className={`items-center ${isTablet ? "flex-col-reverse gap-4 py-4" : "flex-row"}`}>
        <Text role="heading" variant="title" className={isTablet ? "text-center" : "flex-1"}>
          {t("title")}
        </Text>
        <HouseIllustration size={houseSize} />
      </View>
      <View className="min-h-[54px] justify-center border-white/10 border-t pt-3">
        <WaitingGames />
      </View>
    </BrandPanel>
  );
}
