import { createTestEnvironment } from "@shotstone/dev/environment/createTestEnvironment";
import { screen, waitFor } from "@testing-library/react-native";

import { DeviceProvider } from "../../device/DeviceProvider";
import { openDevice } from "../../device/openDevice";
import { RootNavigator } from "../../navigation/RootNavigator";
import { ServicesContext } from "../../services/ServicesContext";
import { openTab } from "../../testing/openTab";
import { renderComponent } from "../../testing/renderComponent";

/** Returns a spy on the real sync service's `setPollInterval`. */
async function renderTonight(scenario) {
  const { services } = await createTestEnvironment(scenario);
  const device = await openDevice(services);
  const setPollInterval = jest.spyOn(device.syncService, "setPollInterval");
  renderComponent(
    <ServicesContext value={services}>
      <DeviceProvider device={device}>
        <RootNavigator />
      </DeviceProvider>
    </ServicesContext>,
  );
  await screen.findByText(/End 6 of 8|No game in progress/);
  return setPollInterval;
}

test.each([
  ["liveGame", 5_000],
  ["noGames", 20_000],
])("the %s scenario polls every %i ms", async (scenario, expectedIntervalMs) => {
  const setPollInterval = await renderTonight(scenario);

  await waitFor(() => expect(setPollInterval).toHaveBeenLastCalledWith(expectedIntervalMs));
});

test("opening another tab stops the polling", async () => {
  const setPollInterval = await renderTonight("noGames");

  await openTab("Settings");

  expect(setPollInterval).toHaveBeenLastCalledWith(null);
});
