import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, useContext, useEffect } from "react";
import { AppState, type AppStateStatus } from "react-native";

import type { Device } from "./openDevice";

const DeviceContext = createContext<Device | null>(null);

type DeviceProviderProps = { device: Device; children: ReactNode };

/** Provides `device` to the query hooks, and runs its sync service while mounted. */
export function DeviceProvider({ device, children }: DeviceProviderProps) {
  const { syncService, queryClient } = device;

  useEffect(() => {
    function handleAppStateChange(appState: AppStateStatus): void {
      const isForeground = appState !== "background";
      syncService.setForeground(isForeground);
      focusManager.setFocused(isForeground);
    }

    // iOS can launch the app in the background for a silent push.
    handleAppStateChange(AppState.currentState);
    void syncService.start();
    const subscription = AppState.addEventListener("change", handleAppStateChange);
    return () => {
      subscription.remove();
      syncService.stop();
    };
  }, [syncService]);

  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DeviceContext>
  );
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error("useDevice must be called inside DeviceProvider");
  return device;
}
