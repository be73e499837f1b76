import type { WatchSettings } from "@shotstone/domain";
import { useDevice } from "@shotstone/mobile/src/device/DeviceProvider";
import { useSyncState } from "@shotstone/mobile/src/device/useSyncState";
import { useProfile } from "@shotstone/mobile/src/queries/profileQueries";
import { useState } from "react";

import { WatchPage } from "../parts/WatchPage";
import { WatchRow } from "../parts/WatchRow";
import { useUpdateWatchSettings } from "../watchQueries";
import { ButtonScalePage } from "./ButtonScalePage";
import { describeSyncState } from "./describeSyncState";
import { GameDefaultRows } from "./GameDefaultRows";
import { NamePage } from "./NamePage";
import { useButtonScale } from "./useButtonScale";

type SettingsPageProps = { settings: WatchSettings; onBack: () => void };

export function SettingsPage({ settings, onBack }: SettingsPageProps) {
  const [page, setPage] = useState<"buttonScale" | "name" | null>(null);
  const { syncService } = useDevice();
  const syncState = useSyncState();
  const displayName = useProfile().data?.displayName;
  const buttonScale = useButtonScale();
  const updateSettings = useUpdateWatchSettings();

  if (page === "buttonScale") return <ButtonScalePage onBack={() => setPage(null)} />;
  if (page === "name") {
    return <NamePage initialName={displayName ?? ""} onBack={() => setPage(null)} />;
  }
  return (
    <WatchPage title="Settings" onBack={onBack}>
      <WatchRow
        title="Button size"
        value={buttonScale.label}
        onPress={() => setPage("buttonScale")}
      />
      <WatchRow
        title="Haptics"
        value={settings.haptics ? "On" : "Off"}
        onPress={() => updateSettings.mutate({ haptics: !settings.haptics })}
      />
      <GameDefaultRows settings={settings} />
      <WatchRow title="Name" value={displayName ?? "Not set"} onPress={() => setPage("name")} />
      <WatchRow
        title="Sync"
        value={syncState.enabled ? "On" : "Off"}
        detail={describeSyncState(syncState)}
        onPress={syncState.enabled ? syncService.disable : syncService.enable}
      />
    </WatchPage>
  );
}
