import { DeviceProvider } from "@shotstone/mobile/src/device/DeviceProvider";
import { useOpenDevice } from "@shotstone/mobile/src/device/useOpenDevice";
import { useState } from "react";

import type { DevEnvironment } from "../environment/createDevEnvironment";
import { WatchSimulator } from "../watch/WatchSimulator";
import { CloudControls } from "./CloudControls";
import { DatabaseControls } from "./DatabaseControls";
import { DevPanelButton } from "./DevPanelButton";
import { DevPanelFrame } from "./DevPanelFrame";
import { PurchaseControls } from "./PurchaseControls";
import { ScenarioControls } from "./ScenarioControls";

export function DevPanel({ environment }: { environment: DevEnvironment }) {
  const [isOpen, setIsOpen] = useState(false);
  const { device: watchDevice } = useOpenDevice(environment.watch);

  if (!watchDevice) return null;
  // The provider is outside the frame, so that the watch keeps syncing while the panel is closed.
  return (
    <DeviceProvider device={watchDevice}>
      {isOpen ? (
        <DevPanelFrame onClose={() => setIsOpen(false)}>
          <WatchSimulator environment={environment} />
          <ScenarioControls scenarioName={environment.scenarioName} />
          <CloudControls environment={environment} />
          <PurchaseControls purchases={environment.purchases} />
          <DatabaseControls database={environment.phoneDatabase} />
        </DevPanelFrame>
      ) : (
        <DevPanelButton onPress={() => setIsOpen(true)} />
      )}
    </DeviceProvider>
  );
}
