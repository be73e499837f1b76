import { useEffect, useEffectEvent, useState } from "react";

import { useDevice } from "../../device/DeviceProvider";

/** Outlasts a double tap, whose second tap would otherwise hit the next screen's purchase button. */
const EXIT_DELAY_MS = 350;

type Choice = "enable" | "skip";

type SyncChoice = { choice: Choice | null; submitChoice(choice: Choice): void };

/** Applies the first choice, then calls `onDone` without waiting for the cloud. */
export function useSyncChoice(onDone: () => void): SyncChoice {
  const { syncService } = useDevice();
  const [choice, setChoice] = useState<Choice | null>(null);
  const leaveScreen = useEffectEvent(onDone);

  useEffect(() => {
    if (!choice) return;
    const timeout = setTimeout(() => leaveScreen(), EXIT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [choice]);

  function submitChoice(newChoice: Choice): void {
    if (choice) return;
    setChoice(newChoice);
    if (newChoice === "enable") void syncService.enable();
  }

  return { choice, submitChoice };
}
