import type { End, Game, GameCommand } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import { Sheet } from "../common";
import { EndScorePicker } from "../scoring/EndScorePicker";
import { useGameWriter } from "../scoring/useGameWriter";
import type { Correction } from "./correction";
import { DeleteEndDialog } from "./DeleteEndDialog";
import { ShotForm } from "./ShotForm";

type CorrectionOverlayProps = {
  game: Game;
  correction: Correction;
  onChange: (correction: Correction) => void;
  onClose: () => void;
};

/** The sheet or dialog of `correction`. It stays open if the write fails. */
export function CorrectionOverlay({ game, correction, onChange, onClose }: CorrectionOverlayProps) {
  const { t } = useTranslation("scoring");
  const { saveCommand } = useGameWriter(game.id);
  const number = correction.type === "addEnd" ? game.ends.length + 1 : correction.end.number;

  function saveAndClose(command: GameCommand): void {
    saveCommand(command, onClose);
  }

  function deleteShot(end: End, shotId: string): void {
    // An unscored end of a final game disappears with its last shot, and may be the game's only end.
    const isLastContent = game.status === "final" && end.scorer === null && end.shots.length === 1;
    if (isLastContent) onChange({ type: "deleteEnd", end });
    else saveAndClose({ type: "deleteShot", shotId });
  }

  switch (correction.type) {
    case "addEnd":
      return (
        <Sheet isVisible title={t("endScore.title", { number })} onClose={onClose}>
          <EndScorePicker
            gameFormat={game.gameFormat}
            onSave={(score) => saveAndClose({ type: "addEnd", ...score })}
          />
        </Sheet>
      );
    case "updateEnd":
      return (
        <Sheet isVisible title={t("endScore.title", { number })} onClose={onClose}>
          <EndScorePicker
            gameFormat={game.gameFormat}
            end={correction.end}
            onSave={(score) =>
              saveAndClose({ type: "updateEnd", endId: correction.end.id, ...score })
            }
          />
        </Sheet>
      );
    case "deleteEnd":
      return <DeleteEndDialog game={game} end={correction.end} onClose={onClose} />;
    case "addShot":
      return (
        <Sheet isVisible title={t("edit.addShotToEnd", { number })} onClose={onClose}>
          <ShotForm
            onSave={(shot) => saveAndClose({ type: "addShot", endId: correction.end.id, ...shot })}
          />
        </Sheet>
      );
    case "updateShot": {
      const shotId = correction.shot.id;
      return (
        <Sheet isVisible title={t("edit.changeShot", { number })} onClose={onClose}>
          <ShotForm
            initialShot={correction.shot}
            onSave={(shot) => saveAndClose({ type: "updateShot", shotId, ...shot })}
            onDelete={() => deleteShot(correction.end, shotId)}
          />
        </Sheet>
      );
    }
  }
}
