import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "./renderApp";

/** Calls `renderApp` and opens the Settings tab. */
export async function renderSettings(scenarioName, serviceOverrides) {
  const environment = await renderApp(scenarioName, serviceOverrides);
  await userEvent.press(screen.getByRole("tab", { name: "Settings" }));
  return environment;
}
