import { useEffect, useState } from "react";

import type { DeviceServices } from "../services/appServices";
import { type Device, openDevice } from "./openDevice";

type OpenDeviceState = { device: Device | null; hasFailed: boolean; retryOpen(): void };

export function useOpenDevice(services: DeviceServices): OpenDeviceState {
  const [device, setDevice] = useState<Device | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const shouldOpen = !device && !hasFailed;

  useEffect(() => {
    if (shouldOpen) openDevice(services).then(setDevice, () => setHasFailed(true));
  }, [services, shouldOpen]);

  return { device, hasFailed, retryOpen: () => setHasFailed(false) };
}
