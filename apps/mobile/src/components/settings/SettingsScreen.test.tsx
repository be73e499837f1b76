import { PROFILE_ID } from "@shotstone/domain";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressButton } from "../../testing/pressButton";
import { renderSettings } from "../../testing/renderSettings";

const CLOUD_NAME = Platform.select({ ios: "iCloud", android: "Google Drive" });

/** Makes one local change under the given cloud conditions. */
async function saveChange(cloudConditions) {
  const { cloud } = await renderSettings("noGames");
  await screen.findByText("Up to date");
  cloud.setConditions(cloudConditions);
  await pressButton(/Profile/);
  fireEvent.changeText(await screen.findByLabelText("Name"), "Robin");
  await pressButton("Save");
  return cloud;
}

test("the status gives the time of the last update", async () => {
  await renderSettings("noGames");

  expect(await screen.findByText(/^Last updated 8:00\sPM$/)).toBeOnTheScreen();
});

test("the switch turns sync off", async () => {
  await renderSettings("noGames");

  await userEvent.press(screen.getByRole("switch", { name: "Cloud sync" }));

  expect(screen.getByText("Sync is off")).toBeOnTheScreen();
});

test.each([
  [{ accountId: null }, "Sign in to your device's cloud account to see watch games."],
  [{ accountId: "second-account" }, "copy them to the account that is signed in now"],
  [{ offlineDeviceNames: ["phone"] }, "Connect to the internet"],
  [{ failure: "cloudFull" }, `Free up some ${CLOUD_NAME} storage`],
  [{ failure: "unavailable" }, "Shotstone keeps trying"],
  [{ failure: "refused" }, `Shotstone may use ${CLOUD_NAME}`],
  [{ failure: "zoneDeleted" }, `copy them back to ${CLOUD_NAME}`],
])("the cloud condition %j shows its next step", async (conditions, expectedText) => {
  await saveChange(conditions);

  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test("Sync now recovers once the cloud works again", async () => {
  const cloud = await saveChange({ failure: "unavailable", retryAfterMs: 60_000 });
  await screen.findByText(`${CLOUD_NAME} isn’t responding`);
  cloud.setConditions({ failure: null });

  await pressButton("Sync now");

  expect(await screen.findByText("Up to date")).toBeOnTheScreen();
});

test("a change made offline is counted as waiting", async () => {
  await saveChange({ offlineDeviceNames: ["phone"] });

  expect(await screen.findByText("1 change waiting")).toBeOnTheScreen();
});

test("a change that the cloud refuses is counted", async () => {
  await saveChange({ refusedRecordIds: [PROFILE_ID] });

  expect(await screen.findByText(`1 change refused by ${CLOUD_NAME}`)).toBeOnTheScreen();
});

test("an unreadable cloud record is counted", async () => {
  const { cloud } = await renderSettings("noGames");
  cloud.addRawPayload('{"formatVersion":2}');

  await pressButton("Sync now");

  expect(await screen.findByText("1 item couldn’t be read")).toBeOnTheScreen();
});
