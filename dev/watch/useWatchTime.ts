import { useDevice } from "@shotstone/mobile/src/device/DeviceProvider";
import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 1000;

export function useWatchTime(): number {
  const { clock } = useDevice().store;
  const [time, setTime] = useState(() => clock.getTime());

  useEffect(() => {
    const interval = setInterval(() => setTime(clock.getTime()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return time;
}
