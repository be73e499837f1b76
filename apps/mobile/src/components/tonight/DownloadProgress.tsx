import { useTranslation } from "@shotstone/i18n";
import CloudDownload from "lucide-react-native/icons/cloud-download";

import { useSyncState } from "../../device/useSyncState";
import { Banner } from "../common";

/** Shown during the first sync, and during any later pull of several pages. */
export function DownloadProgress() {
  const { t } = useTranslation("tonight");
  const { status, isSyncing, lastSyncAt, downloadedCount } = useSyncState();

  if (downloadedCount !== null) {
    return (
      <Banner
        tone="neutral"
        icon={CloudDownload}
        message={t("download.progress", { count: downloadedCount })}
      />
    );
  }
  if (status === "ok" && isSyncing && lastSyncAt === null) {
    return <Banner tone="neutral" icon={CloudDownload} message={t("download.searching")} />;
  }
  return null;
}
