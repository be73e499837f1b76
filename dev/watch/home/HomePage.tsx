import type { WatchSettings } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useSyncState } from "@shotstone/mobile/src/device/useSyncState";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";

import { WatchButton } from "../parts/WatchButton";
import { WatchPage } from "../parts/WatchPage";
import { WatchRow } from "../parts/WatchRow";
import { getSyncNotice } from "../settings/describeSyncState";
import { SettingsPage } from "../settings/SettingsPage";
import { useLastGame } from "../watchQueries";
import { NewGamePage } from "./NewGamePage";

export function HomePage({ settings }: { settings: WatchSettings }) {
  const { t } = useTranslation("game");
  const [page, setPage] = useState<"newGame" | "settings" | null>(null);
  const { data: lastGame } = useLastGame();
  const syncState = useSyncState();

  if (page === "newGame") return <NewGamePage settings={settings} onBack={() => setPage(null)} />;
  if (page === "settings") return <SettingsPage settings={settings} onBack={() => setPage(null)} />;
  return (
    <WatchPage title="Shotstone">
      <WatchButton
        variant="primary"
        label="Start Game"
        size={27}
        onPress={() => setPage("newGame")}
      />
      {lastGame && (
        <WatchRow
          title="Last game"
          value={`${t(`resultInitial.${lastGame.result}`)} ${lastGame.pointsFor}–${lastGame.pointsAgainst}`}
        />
      )}
      <WatchRow
        title="Settings"
        icon={Settings}
        detail={getSyncNotice(syncState)}
        onPress={() => setPage("settings")}
      />
    </WatchPage>
  );
}
