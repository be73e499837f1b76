import { useTranslation } from "@shotstone/i18n";

import { useDevice } from "../../device/DeviceProvider";
import { useSyncValue } from "../../device/useSyncState";
import { EmptyState, Screen } from "../common";
import { AddPastGameButton, HouseIllustration, SyncBanner } from "../game";

export function NoGamesScreen() {
  const { t } = useTranslation(["games", "common"]);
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
        <AddPastGameButton />
      </EmptyState>
    </Screen>
  );
}
