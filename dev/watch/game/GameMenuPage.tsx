import type { Game, WatchSettings } from "@shotstone/domain";
import type { Scoring } from "@shotstone/mobile/src/components/scoring/useScoring";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Settings from "lucide-react-native/icons/settings";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";

import { EditGamePage } from "../edit/EditGamePage";
import { WatchPage } from "../parts/WatchPage";
import { WatchRow } from "../parts/WatchRow";
import { SettingsPage } from "../settings/SettingsPage";

type GameMenuPageProps = {
  game: Game;
  settings: WatchSettings;
  scoring: Scoring;
  onClose: () => void;
};

/** The logger's second page. */
export function GameMenuPage({ game, settings, scoring, onClose }: GameMenuPageProps) {
  const [page, setPage] = useState<"edit" | "settings" | null>(null);

  function undoLastAction(): void {
    scoring.undoLastAction();
    onClose();
  }

  function openPrompt(prompt: "endScore" | "finish"): void {
    scoring.openPrompt(prompt);
    onClose();
  }

  if (page === "edit") {
    return (
      <EditGamePage
        game={game}
        hasHaptics={settings.haptics}
        onScoreOpenEnd={() => openPrompt("endScore")}
        onBack={onClose}
      />
    );
  }
  if (page === "settings") return <SettingsPage settings={settings} onBack={onClose} />;
  return (
    <WatchPage title="More" onBack={onClose}>
      <WatchRow title="Edit" icon={Pencil} onPress={() => setPage("edit")} />
      {scoring.canUndo && <WatchRow title="Undo last" icon={Undo2} onPress={undoLastAction} />}
      <WatchRow title="Finish game" icon={Flag} onPress={() => openPrompt("finish")} />
      <WatchRow title="Settings" icon={Settings} onPress={() => setPage("settings")} />
    </WatchPage>
  );
}
