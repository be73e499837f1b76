import { type Game, getOtherSide } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useGameWriter } from "@shotstone/mobile/src/components/scoring/useGameWriter";
import { Fragment, useState } from "react";

import { formatShot } from "../game/formatShot";
import { GameOptionRows } from "../parts/GameOptionRows";
import { WatchPage } from "../parts/WatchPage";
import { WatchRow } from "../parts/WatchRow";
import { EditEndPage } from "./EditEndPage";
import { EditShotPage } from "./EditShotPage";
import { formatEndScore } from "./formatEndScore";

type EditGamePageProps = {
  game: Game;
  hasHaptics: boolean;
  onScoreOpenEnd: () => void;
  onBack: () => void;
};

/** Lists ends and shots newest first, because a mistake is usually noticed at once. */
export function EditGamePage({ game, hasHaptics, onScoreOpenEnd, onBack }: EditGamePageProps) {
  const { t } = useTranslation("game");
  const { saveCommand } = useGameWriter(game.id, hasHaptics);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEnd = game.ends.find((end) => end.id === selectedId);
  const selectedShot = game.shots.find((shot) => shot.id === selectedId);
  const pageProps = { saveCommand, onClose: () => setSelectedId(null) };

  if (selectedEnd) {
    return <EditEndPage end={selectedEnd} gameFormat={game.gameFormat} {...pageProps} />;
  }
  if (selectedShot) return <EditShotPage shot={selectedShot} {...pageProps} />;
  return (
    <WatchPage title="Edit" onBack={onBack}>
      {[...game.ends].reverse().map((end) => (
        <Fragment key={end.id}>
          <WatchRow
            isHeading
            title={`End ${end.number}`}
            value={formatEndScore(end)}
            onPress={end.id === game.openEnd?.id ? onScoreOpenEnd : () => setSelectedId(end.id)}
          />
          {[...end.shots].reverse().map((shot) => (
            <WatchRow
              key={shot.id}
              title={formatShot(shot)}
              value={t(`rating.${shot.result}`)}
              onPress={() => setSelectedId(shot.id)}
            />
          ))}
        </Fragment>
      ))}
      <WatchRow
        title="First hammer"
        value={t(`side.${game.hammerFirstEnd}`)}
        onPress={() =>
          saveCommand({
            type: "updateGameSetup",
            hammerFirstEnd: getOtherSide(game.hammerFirstEnd),
          })
        }
      />
      <GameOptionRows
        options={game}
        onChange={(options) => saveCommand({ type: "updateGameSetup", ...options })}
      />
    </WatchPage>
  );
}
