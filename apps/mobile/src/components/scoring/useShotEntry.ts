import type { ShotCall, ShotInput, ShotResult, ShotTurn } from "@shotstone/domain";
import { useEffect, useState } from "react";

const PARTIAL_SHOT_TIMEOUT_MS = 60_000;

/** The taps made so far. `step` names the next one. */
export type ShotDraft =
  | { step: "call" }
  | { step: "turn"; call: ShotCall }
  | { step: "result"; call: ShotCall; turn: ShotTurn };

export type ShotEntry = {
  draft: ShotDraft;
  selectCall(call: ShotCall): void;
  selectTurn(turn: ShotTurn): void;
  selectResult(result: ShotResult): void;
  /** Returns to the previous step. */
  undoTap(): void;
  undoneTapCount: number;
  clearDraft(): void;
};

const EMPTY_DRAFT: ShotDraft = { step: "call" };

/** The three taps. The draft is kept until `saveShot` calls back, so a failed write loses no tap. */
export function useShotEntry(saveShot: (shot: ShotInput, onSaved: () => void) => void): ShotEntry {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [undoneTapCount, setUndoneTapCount] = useState(0);

  // Otherwise a stray tap would become the call of the next stone.
  useEffect(() => {
    if (draft.step === "call") return;
    const timeout = setTimeout(() => setDraft(EMPTY_DRAFT), PARTIAL_SHOT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [draft]);

  function selectCall(call: ShotCall): void {
    setDraft({ step: "turn", call });
  }

  function selectTurn(turn: ShotTurn): void {
    if (draft.step === "turn") setDraft({ step: "result", call: draft.call, turn });
  }

  function selectResult(result: ShotResult): void {
    if (draft.step === "result")
      saveShot({ call: draft.call, turn: draft.turn, result }, clearDraft);
  }

  function clearDraft(): void {
    setDraft(EMPTY_DRAFT);
  }

  function undoTap(): void {
    setDraft(draft.step === "result" ? { step: "turn", call: draft.call } : EMPTY_DRAFT);
    setUndoneTapCount(undoneTapCount + 1);
  }

  return { draft, selectCall, selectTurn, selectResult, clearDraft, undoTap, undoneTapCount };
}
