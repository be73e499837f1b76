import type { GameCommand } from "@shotstone/domain";
import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";
import { useRef } from "react";

import { useGameCommand } from "../../queries/gameQueries";

export type GameWriter = {
  /** Calls `onSaved` once the write is committed. Does nothing while another write is pending. */
  saveCommand(command: GameCommand, onSaved?: () => void): void;
  /** When the latest write was submitted, or 0 before the first. */
  submittedAt: number;
};

/** Writes to a game one command at a time, and reports each outcome with a haptic. */
export function useGameWriter(gameId: string, hasHaptics = true): GameWriter {
  const { mutate, submittedAt } = useGameCommand(gameId);
  // The mutation's isPending is updated asynchronously, which is too late for a double tap.
  const isPendingRef = useRef(false);

  function saveCommand(command: GameCommand, onSaved?: () => void): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    mutate(command, {
      onSuccess() {
        if (hasHaptics) void impactAsync(ImpactFeedbackStyle.Light);
        onSaved?.();
      },
      onError() {
        if (hasHaptics) void notificationAsync(NotificationFeedbackType.Error);
      },
      onSettled() {
        isPendingRef.current = false;
      },
    });
  }

  return { saveCommand, submittedAt };
}
