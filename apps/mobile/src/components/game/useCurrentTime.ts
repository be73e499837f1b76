import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { useServices } from "../../services/ServicesContext";

/** Returns the time, updated every `intervalMs` while the screen is focused and in the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());

  useFocusEffect(
    useCallback(() => {
      let interval: ReturnType<typeof setInterval> | undefined;

      function handleAppStateChange(appState: AppStateStatus): void {
        clearInterval(interval);
        if (appState === "background") return;
        setTime(clock.getTime());
        interval = setInterval(() => setTime(clock.getTime()), intervalMs);
      }

      handleAppStateChange(AppState.currentState);
      const subscription = AppState.addEventListener("change", handleAppStateChange);
      return () => {
        subscription.remove();
        clearInterval(interval);
      };
    }, [clock, intervalMs]),
  );

  return time;
}
