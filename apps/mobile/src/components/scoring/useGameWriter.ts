import type { GameCommand } from "@shotstone/domain";
import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";
import { useState } from "react";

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
  isSaving: boolean;
};

type Write = { command: GameCommand; onSaved?: () => void };

/** Writes to a game one command at a time, and reports each outcome with a haptic. */
export function useGameWriter(gameId: string, hasHaptics = true): GameWriter {
  const { queryClient } = useDevice();
  const { mutateAsync } = useGameCommand(gameId);
  const [isSaving, setIsSaving] = useState(false);

  const runWrite = useExclusiveAction(async ({ command, onSaved }: Write) => {
    setIsSaving(true);
    try {
      await mutateAsync(command, hasHaptics ? HAPTIC_CALLBACKS : undefined);
      // Joins the refetch that the commit started, so that the next tap acts on the changed game.
      await queryClient.refetchQueries({ queryKey: ["game", gameId] }, { cancelRefetch: false });
      onSaved?.();
    } finally {
      setIsSaving(false);
    }
  });

  return { saveCommand: (command, onSaved) => void runWrite({ command, onSaved }), isSaving };
}
