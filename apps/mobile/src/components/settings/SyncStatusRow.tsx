import { getLocalDate } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import type { SyncState } from "@shotstone/sync";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import { useServices } from "../../services/ServicesContext";
import { Button, type IconComponent, ListRow, Spinner } from "../common";
import { CLOUD_NAME } from "./cloudProvider";
import { getSyncPhase, type SyncPhase } from "./getSyncPhase";

const PHASE_ICONS: Partial<Record<SyncPhase, IconComponent>> = {
  off: CloudOff,
  offline: CloudOff,
  checking: RefreshCw,
  downloading: RefreshCw,
  uploading: RefreshCw,
  upToDate: CircleCheck,
};

export function SyncStatusRow({ state, onSyncNow }: { state: SyncState; onSyncNow: () => void }) {
  const { t } = useTranslation("settings");
  const { formatMediumDate, formatTime } = useFormatters();
  const { clock } = useServices();
  const phase = getSyncPhase(state);

  function getSubtitle(): string {
    const { downloadedCount, lastSyncAt } = state;
    if (phase === "off") return t("sync.offDetail");
    if (downloadedCount !== null) return t("sync.downloaded", { count: downloadedCount });
    if (lastSyncAt === null) return t("sync.neverUpdated");

    const isToday = getLocalDate(lastSyncAt) === getLocalDate(clock.getTime());
    return isToday
      ? t("sync.updatedAt", { time: formatTime(lastSyncAt) })
      : t("sync.updatedOn", { date: formatMediumDate(lastSyncAt) });
  }

  const action = state.isSyncing ? (
    <Spinner />
  ) : (
    <Button variant="link" label={t("sync.syncNow")} onPress={onSyncNow} className="max-w-[35%]" />
  );
  return (
    <ListRow
      icon={PHASE_ICONS[phase] ?? CloudAlert}
      iconColor={state.cause ? "accent" : undefined}
      title={t(`sync.phase.${phase}`, { cloud: CLOUD_NAME })}
      subtitle={getSubtitle()}
      trailing={state.enabled && action}
    />
  );
}
