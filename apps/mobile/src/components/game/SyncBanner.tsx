import { useNavigation } from "@react-navigation/native";
import { getLocalDate } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";

import { useDevice } from "../../device/DeviceProvider";
import { useSyncValue } from "../../device/useSyncState";
import { useServices } from "../../services/ServicesContext";
import { Banner } from "../common";

const MESSAGE_KEYS = {
  noAccount: "sync.noAccount",
  accountChanged: "sync.accountChanged",
  zoneDeleted: "sync.zoneDeleted",
  cloudFull: "sync.cloudFull",
  unavailable: "sync.unavailable",
  refused: "sync.error",
  internalError: "sync.error",
} as const;

function OfflineBanner() {
  const { t } = useTranslation("game");
  const { formatShortDate, formatTime } = useFormatters();
  const { clock } = useServices();
  const lastSyncAt = useSyncValue("lastSyncAt");

  if (lastSyncAt === null) return <Banner icon={CloudOff} message={t("sync.offlineNeverSynced")} />;
  const isToday = getLocalDate(lastSyncAt) === getLocalDate(clock.getTime());
  const dateSuffix = isToday ? "" : `, ${formatShortDate(lastSyncAt)}`;
  return (
    <Banner
      icon={CloudOff}
      message={t("sync.offline", { time: formatTime(lastSyncAt) + dateSuffix })}
    />
  );
}

/** Says why games are not arriving. It renders nothing while sync works or was turned off by hand. */
export function SyncBanner() {
  const { t } = useTranslation("game");
  const navigation = useNavigation();
  const { syncService } = useDevice();
  const cause = useSyncValue("cause");
  const isEnabled = useSyncValue("enabled");

  if (cause === null) return null;
  if (cause === "offline") return <OfflineBanner />;

  const settingsAction = {
    label: t("sync.openSettings"),
    onPress: () => navigation.navigate("Tabs", { screen: "Settings" }, { pop: true }),
  };
  // Sync has turned itself off. Accepting that must not require turning it on again.
  const dismissAction = { label: t("sync.dismiss"), onPress: syncService.disable };
  return (
    <Banner
      icon={CloudAlert}
      message={t(MESSAGE_KEYS[cause])}
      action={isEnabled ? settingsAction : dismissAction}
    />
  );
}
