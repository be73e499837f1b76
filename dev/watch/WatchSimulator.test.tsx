import { DeviceProvider } from "@shotstone/mobile/src/device/DeviceProvider";
import { openDevice } from "@shotstone/mobile/src/device/openDevice";
import { updateWatchSettings } from "@shotstone/mobile/src/repositories/shared/profileRepository";
import { pressButton } from "@shotstone/mobile/src/testing/pressButton";
import { renderComponent } from "@shotstone/mobile/src/testing/renderComponent";
import { tapShot } from "@shotstone/mobile/src/testing/scoring";
import { screen, userEvent } from "@testing-library/react-native";

import { createTestEnvironment } from "../environment/createTestEnvironment";
import { WatchSimulator } from "./WatchSimulator";

async function renderWatch(environment) {
  renderComponent(
    <DeviceProvider device={await openDevice(environment.watch)}>
      <WatchSimulator environment={environment} />
    </DeviceProvider>,
  );
}

async function uploadSettings(deviceServices, settings) {
  const { store, syncService } = await openDevice(deviceServices);
  await updateWatchSettings(store, settings);
  await syncService.start();
  await syncService.enable();
  syncService.stop();
}

describe("leading 5–3 in the sixth end", () => {
  beforeEach(async () => {
    await renderWatch(await createTestEnvironment("liveGame"));
    await screen.findByText("End score");
  });

  test("the widget shows the score and the end", async () => {
    await userEvent.press(screen.getByRole("switch", { name: "Watch face" }));

    expect(screen.getByText("US 5 – 3 THEM · E6")).toBeOnTheScreen();
  });

  test("at a button scale of 1.4, only End score stays in the toolbar", async () => {
    for (const name of Array(4).fill("Turn the crown up")) await pressButton(name);

    await screen.findByText("1.4×");
    expect(screen.queryByLabelText("Undo last")).toBeNull();
    expect(screen.getByLabelText("End score")).toBeOnTheScreen();
  });

  test("Edit changes a shot of an earlier end", async () => {
    for (const name of ["More", "Edit", /Poor/, "Change shot"]) await pressButton(name);

    await tapShot("Draw, out-turn, miss");

    await screen.findByText("End 4");
    expect(await screen.findByText("Miss")).toBeOnTheScreen();
  });

  test("in doubles, the count stops at 6", async () => {
    for (const name of ["More", "Edit", /Format/]) await pressButton(name);
    await screen.findByText("Doubles");

    for (const name of [/Score end/, "Us"]) await pressButton(name);

    expect(screen.getAllByLabelText(/^\d points?$/)).toHaveLength(6);
  });
});

test("an idle game is finished from the prompt that opens the app", async () => {
  await renderWatch(await createTestEnvironment("idleGame"));
  await screen.findByText("Still playing this game?");

  await pressButton("Finish game");

  expect(await screen.findByText("W 5–3")).toBeOnTheScreen();
});

test("a setting changed before the first pull does not overwrite those in the cloud", async () => {
  const environment = await createTestEnvironment("firstLaunch");
  await uploadSettings(environment.phone, { defaultEnds: 6 });
  environment.clock.advanceTime(1000);
  await renderWatch(environment);
  for (const name of ["Not now", /Settings/, /Game length/]) await pressButton(name);
  await screen.findByText("10 ends");

  await pressButton(/^Sync/);

  expect(await screen.findByText("6 ends")).toBeOnTheScreen();
});
