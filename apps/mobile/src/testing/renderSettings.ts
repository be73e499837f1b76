import { openTab } from "./openTab";
import { renderApp } from "./renderApp";

/** Calls `renderApp` and opens the Settings tab. */
export async function renderSettings(scenarioName, serviceOverrides) {
  const environment = await renderApp(scenarioName, serviceOverrides);
  await openTab("Settings");
  return environment;
}
