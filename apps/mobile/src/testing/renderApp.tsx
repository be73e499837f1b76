import { createTestEnvironment } from "@shotstone/dev/environment/createTestEnvironment";
import { render, screen } from "@testing-library/react-native";

import { App } from "../App";
import { SystemDatePicker } from "../services/SystemDatePicker";

/**
 * Renders the whole app in a dev scenario, on in-memory SQLite, and waits for its first screen.
 * Returns the environment: the fake cloud, purchases and clock, the watch, and the shared files.
 */
export async function renderApp(scenarioName, serviceOverrides = {}) {
  const environment = await createTestEnvironment(scenarioName);
  const services = { ...environment.services, DatePicker: SystemDatePicker, ...serviceOverrides };

  render(<App services={services} />);
  await screen.findAllByRole("heading");
  return environment;
}
