import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import Plus from "lucide-react-native/icons/plus";

import { useDevice } from "../../device/DeviceProvider";
import { useSyncValue } from "../../device/useSyncState";
import { Button, EmptyState, Screen } from "../common";
import { HouseIllustration, SyncBanner } from "../game";

export function NoGamesScreen() {
  const { t } = useTranslation(["games", "common"]);
  const navigation = useNavigation();
  const { syncService } = useDevice();
  const isSyncEnabled = useSyncValue("enabled");

  return (
    <Screen title={t("common:tabs.Games")} width="wide" onRefresh={syncService.pullChanges}>
      <SyncBanner />
      <EmptyState
        illustration={<HouseIllustration size={152} />}
        title={t("empty.title")}
        message={t(isSyncEnabled ? "empty.message" : "empty.syncOffMessage")}
      >
        <Button
          variant="secondary"
          icon={Plus}
          label={t("addPastGame")}
          onPress={() => navigation.navigate("AddPastGame")}
        />
      </EmptyState>
    </Screen>
  );
}
