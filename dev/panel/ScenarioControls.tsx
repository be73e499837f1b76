import { ListGroup, ListRow, SectionHeader } from "@shotstone/mobile/src/components/common";

import { restartScenario } from "../environment/loadDevEnvironment";
import { SCENARIO_NAMES, SCENARIOS, type ScenarioName } from "../environment/scenarios";
import { OptionRow } from "./OptionRow";

const SCENARIO_OPTIONS = SCENARIO_NAMES.map((name) => ({
  value: name,
  label: name,
  description: SCENARIOS[name].description,
}));

export function ScenarioControls({ scenarioName }: { scenarioName: ScenarioName }) {
  return (
    <>
      <SectionHeader title="Sample data" />
      <ListGroup>
        <OptionRow
          title="Scenario"
          options={SCENARIO_OPTIONS}
          value={scenarioName}
          onChange={restartScenario}
        />
        <ListRow title="Start the scenario over" onPress={() => restartScenario(scenarioName)} />
      </ListGroup>
    </>
  );
}
