import { SwitchRow } from "@shotstone/mobile/src/components/common";
import { useSyncExternalStore } from "react";

import type { FakeCloud } from "../fakeCloudStore";

type OfflineSwitchProps = { title: string; cloud: FakeCloud; deviceName: "phone" | "watch" };

export function OfflineSwitch({ title, cloud, deviceName }: OfflineSwitchProps) {
  const { offlineDeviceNames } = useSyncExternalStore(
    cloud.subscribeToConditions,
    cloud.getConditions,
  );

  function setOffline(isOffline: boolean): void {
    const otherNames = offlineDeviceNames.filter((name) => name !== deviceName);
    cloud.setConditions({
      offlineDeviceNames: isOffline ? [...otherNames, deviceName] : otherNames,
    });
  }

  return (
    <SwitchRow
      title={title}
      value={offlineDeviceNames.includes(deviceName)}
      onChange={setOffline}
    />
  );
}
