import { SIDES, type WatchSettings } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useStartGame } from "@shotstone/mobile/src/queries/scoringQueries";
import { useState } from "react";

import { WatchButton } from "../parts/WatchButton";
import { WatchButtonRow } from "../parts/WatchButtonRow";
import { WatchPage } from "../parts/WatchPage";
import { GameDefaultRows } from "../settings/GameDefaultRows";

export function NewGamePage({ settings, onBack }: { settings: WatchSettings; onBack: () => void }) {
  const { t } = useTranslation(["game", "scoring"]);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const startGame = useStartGame();
  const { defaultEnds: plannedEnds, gameFormat } = settings;

  if (areOptionsOpen) {
    return (
      <WatchPage title="Next game" onBack={() => setAreOptionsOpen(false)}>
        <GameDefaultRows settings={settings} />
      </WatchPage>
    );
  }
  return (
    <WatchPage title="Who has the hammer?" onBack={onBack}>
      <WatchButtonRow flex={3}>
        {SIDES.map((side) => (
          <WatchButton
            key={side}
            label={t(`side.${side}`)}
            spokenLabel={t(`scoring:start.hammer.${side}`)}
            size={34}
            onPress={() => startGame.mutate({ hammerFirstEnd: side, plannedEnds, gameFormat })}
          />
        ))}
      </WatchButtonRow>
      <WatchButton
        label={`${t(`gameFormat.${gameFormat}`)} · ${plannedEnds} ends`}
        size={18}
        onPress={() => setAreOptionsOpen(true)}
      />
    </WatchPage>
  );
}
