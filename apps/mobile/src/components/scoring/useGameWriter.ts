import type { GameCommand } from "@shotstone/domain";
import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";

import { useDevice } from "../../device/DeviceProvider";
import { useGameCommand } from "../../queries/gameQueries";
import { useExclusiveAction } from "../common";

const HAPTIC_CALLBACKS = {
  onSuccess: () => impactAsync(ImpactFeedbackStyle.Light),
  onError: () => notificationAsync(NotificationFeedbackType.Error),
};

export type GameWriter = {
  /** Calls `onSaved` once the change is committed and loaded. Ignored during another write. */
  saveCommand(command: GameCommand, onSaved?: () => void): void;
  /** When the latest write was submitted, or 0 before the first. */
  submittedAt: number;
};

type Write = { command: GameCommand; onSaved?: () => void };

/** Writes to a game one command at a time, and reports each outcome with a haptic. */
export function useGameWriter(gameId: string, hasHaptics = true): GameWriter {
  const { queryClient } = useDevice();
  const { mutateAsync, submittedAt } = useGameCommand(gameId);

  const runWrite = useExclusiveAction(async ({ command, onSaved }: Write) => {
    await mutateAsync(command, hasHaptics ? HAPTIC_CALLBACKS : undefined);
    // Joins the refetch that the commit started, so that the next tap acts on the changed game.
    await queryClient.refetchQueries({ queryKey: ["game", gameId] }, { cancelRefetch: false });
    onSaved?.();
  });

  return { saveCommand: (command, onSaved) => void runWrite({ command, onSaved }), submittedAt };
}
