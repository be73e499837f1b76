import {
  type EndScore,
  type Game,
  getUndoTarget,
  type ShotInput,
  STONES_PER_END,
} from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import { useShowToast } from "../common";
import { useGameWriter } from "./useGameWriter";
import { type ScoringPromptState, useScoringPrompt } from "./useScoringPrompt";
import { type ShotEntry, useShotEntry } from "./useShotEntry";

export type Scoring = ScoringPromptState & {
  shotEntry: ShotEntry;
  /** Null until the open end has more stones than a team throws. */
  stoneWarning: string | null;
  /** For `DoubleTapGuard`: changes whenever a repeated tap would write to the game. */
  controlsKey: string;
  isSaving: boolean;
  canUndo: boolean;
  undoLastAction(): void;
  scoreEnd(score: EndScore): void;
  finishGame(): void;
};

/** The state and actions of scoring a live game. Every confirmation follows the committed write. */
export function useScoring(game: Game, hasHaptics = true): Scoring {
  const { t } = useTranslation("scoring");
  const showToast = useShowToast();
  const { saveCommand, isSaving } = useGameWriter(game.id, hasHaptics);
  const promptState = useScoringPrompt(game);
  const shotEntry = useShotEntry(logShot);
  const hasDraft = shotEntry.draft.step !== "call";
  const undoTarget = getUndoTarget(game);
  const stoneCount = game.openEnd?.shots.length ?? 0;

  function logShot(shot: ShotInput, onSaved: () => void): void {
    saveCommand({ type: "logShot", ...shot }, () => {
      showToast(t("shotNumber", { number: game.shots.length + 1 }));
      onSaved();
    });
  }

  function undoSavedAction(): void {
    if (!undoTarget) return;
    const message =
      undoTarget.type === "shot"
        ? t("undo.shotRemoved", { number: game.shots.length })
        : t("undo.endReopened", { number: undoTarget.end.number });
    saveCommand({ type: "undoLastAction" }, () => {
      showToast(message);
      shotEntry.clearDraft();
    });
  }

  function scoreEnd(score: EndScore): void {
    saveCommand({ type: "scoreEnd", endId: game.openEnd?.id ?? null, ...score }, () => {
      promptState.closePrompt();
      shotEntry.clearDraft();
    });
  }

  return {
    ...promptState,
    shotEntry,
    stoneWarning: stoneCount > STONES_PER_END ? t("stoneCount", { count: stoneCount }) : null,
    controlsKey: [
      isSaving,
      promptState.prompt,
      shotEntry.draft.step === "result",
      shotEntry.undoneTapCount,
    ].join(),
    isSaving,
    canUndo: hasDraft || undoTarget !== null,
    // In the middle of a shot, the last action is a tap and not the previous shot.
    undoLastAction: hasDraft ? shotEntry.undoTap : undoSavedAction,
    scoreEnd,
    finishGame: () => saveCommand({ type: "finishGame" }),
  };
}
