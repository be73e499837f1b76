import {
  ListGroup,
  ListRow,
  type Option,
  SectionHeader,
  SwitchRow,
} from "@shotstone/mobile/src/components/common";
import { useSyncExternalStore } from "react";

import type { DevEnvironment } from "../environment/createDevEnvironment";
import { DEFAULT_ACCOUNT_ID, type FakeCloudConditions } from "../fakeCloudStore";
import { OfflineSwitch } from "./OfflineSwitch";
import { OptionRow } from "./OptionRow";
import { RemoteDeleteRow } from "./RemoteDeleteRow";

const SLOW_DELAY_MS = 2000;
const CALL_COUNT_INTERVAL_MS = 500;

const FAILURE_OPTIONS: Option<FakeCloudConditions["failure"]>[] = [
  { value: null, label: "Working" },
  { value: "unavailable", label: "Failing" },
  { value: "refused", label: "Refusing" },
  { value: "cloudFull", label: "Full" },
  { value: "zoneDeleted", label: "Data deleted" },
];

const ACCOUNT_OPTIONS: Option<FakeCloudConditions["accountId"]>[] = [
  { value: DEFAULT_ACCOUNT_ID, label: "Signed in" },
  { value: null, label: "No account" },
  { value: "second-account", label: "Another account" },
];

function subscribeToInterval(listener: () => void): () => void {
  const timer = setInterval(listener, CALL_COUNT_INTERVAL_MS);
  return () => clearInterval(timer);
}

function countCloudCalls({ phone, watch }: DevEnvironment): number {
  return [phone, watch]
    .flatMap((device) => Object.values(device.cloudStore.getCallCounts()))
    .reduce((total, count) => total + count, 0);
}

export function CloudControls({ environment }: { environment: DevEnvironment }) {
  const { cloud } = environment;
  const conditions = useSyncExternalStore(cloud.subscribeToConditions, cloud.getConditions);
  const callCount = useSyncExternalStore(subscribeToInterval, () => countCloudCalls(environment));

  return (
    <>
      <SectionHeader title="Fake cloud" />
      <ListGroup>
        <OptionRow
          title="Cloud state"
          options={FAILURE_OPTIONS}
          value={conditions.failure}
          onChange={(failure) => cloud.setConditions({ failure })}
        />
        <OptionRow
          title="Cloud account"
          options={ACCOUNT_OPTIONS}
          value={conditions.accountId}
          onChange={(accountId) => cloud.setConditions({ accountId })}
        />
        <OfflineSwitch title="Phone offline" cloud={cloud} deviceName="phone" />
        <SwitchRow
          title="Slow cloud"
          value={conditions.delayMs > 0}
          onChange={(isSlow) => cloud.setConditions({ delayMs: isSlow ? SLOW_DELAY_MS : 0 })}
        />
        <RemoteDeleteRow />
        <ListRow title="Received" value={`${callCount} calls`} />
      </ListGroup>
    </>
  );
}
