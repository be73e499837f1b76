import {
  ListGroup,
  type Option,
  SectionHeader,
  SwitchRow,
} from "@shotstone/mobile/src/components/common";
import { useSyncExternalStore } from "react";

import type { FakePurchaseState, FakePurchases } from "../fakePurchases";
import { OptionRow } from "./OptionRow";

const SLOW_DELAY_MS = 60_000;

const OUTCOME_OPTIONS: Option<FakePurchaseState["outcome"]>[] = [
  { value: "purchased", label: "Purchased" },
  { value: "pending", label: "Pending" },
  { value: "cancelled", label: "Cancelled" },
  { value: "failed", label: "Failed" },
];

export function PurchaseControls({ purchases }: { purchases: FakePurchases }) {
  const state = useSyncExternalStore(purchases.subscribeToChanges, purchases.getState);

  return (
    <>
      <SectionHeader title="Fake store" />
      <ListGroup>
        <SwitchRow
          title="Unlocked"
          value={state.isUnlocked}
          onChange={(isUnlocked) => purchases.setState({ isUnlocked })}
        />
        <OptionRow
          title="Next purchase"
          options={OUTCOME_OPTIONS}
          value={state.outcome}
          onChange={(outcome) => purchases.setState({ outcome })}
        />
        <SwitchRow
          title="Earlier purchase"
          value={state.canRestore}
          onChange={(canRestore) => purchases.setState({ canRestore })}
        />
        <SwitchRow
          title="Store offline"
          value={state.isOffline}
          onChange={(isOffline) => purchases.setState({ isOffline })}
        />
        <SwitchRow
          title="Slow store"
          value={state.delayMs > 0}
          onChange={(isSlow) => purchases.setState({ delayMs: isSlow ? SLOW_DELAY_MS : 0 })}
        />
      </ListGroup>
    </>
  );
}
