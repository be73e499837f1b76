import { ListGroup, type Option, SectionHeader } from "@shotstone/mobile/src/components/common";
import { useSyncExternalStore } from "react";

import type { DatabaseFault, DatabaseWithFaults } from "../environment/injectDatabaseFaults";
import { OptionRow } from "./OptionRow";

const FAULT_OPTIONS: Option<DatabaseFault>[] = [
  { value: null, label: "Working" },
  { value: "blocked", label: "Blocked" },
  { value: "failing", label: "Failing" },
];

export function DatabaseControls({ database }: { database: DatabaseWithFaults }) {
  const fault = useSyncExternalStore(database.subscribeToFault, database.getFault);

  return (
    <>
      <SectionHeader title="Phone storage" />
      <ListGroup>
        <OptionRow
          title="Database state"
          options={FAULT_OPTIONS}
          value={fault}
          onChange={database.setFault}
        />
      </ListGroup>
    </>
  );
}
