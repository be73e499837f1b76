import { type Game, getActivityState, isPastPlannedEnds } from "@shotstone/domain";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useDevice } from "../../device/DeviceProvider";

type RequestedPrompt = "endScore" | "finish";

/** `lastEnd` offers Finish game or Extra end; `idle` offers Resume or Finish game. */
export type ScoringPrompt = RequestedPrompt | "lastEnd" | "idle";

export type ScoringPromptState = {
  prompt: ScoringPrompt | null;
  openPrompt(prompt: RequestedPrompt): void;
  closePrompt(): void;
};

/** Returns the question that covers the logger: one that the user opened, or one that is due. */
export function useScoringPrompt(game: Game): ScoringPromptState {
  const { clock } = useDevice().store;
  const [requestedPrompt, setRequestedPrompt] = useState<RequestedPrompt | null>(null);
  const [acceptedExtraEndId, setAcceptedExtraEndId] = useState<string>();
  // When the logger was last brought into view. Null once the user has chosen Resume.
  const [openedAt, setOpenedAt] = useState<number | null>(() => clock.getTime());

  useEffect(() => focusManager.subscribe(() => setOpenedAt(clock.getTime())), [clock]);

  function selectPrompt(): ScoringPrompt | null {
    if (game.status !== "live") return null;
    if (openedAt !== null && getActivityState(game, openedAt) !== "active") return "idle";
    if (requestedPrompt) return requestedPrompt;

    const isNewEnd = game.openEnd?.shots.length === 0 && game.openEnd.id !== acceptedExtraEndId;
    return isNewEnd && isPastPlannedEnds(game) ? "lastEnd" : null;
  }
  const prompt = selectPrompt();

  function closePrompt(): void {
    if (prompt === "idle") setOpenedAt(null);
    if (prompt === "lastEnd") setAcceptedExtraEndId(game.openEnd?.id);
    setRequestedPrompt(null);
  }

  return { prompt, openPrompt: setRequestedPrompt, closePrompt };
}
