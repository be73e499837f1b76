import { screen } from "@testing-library/react-native";

import { enterText } from "../../testing/enterText";
import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";

async function saveEditWithConditions(conditions) {
  const { cloud } = await renderApp("liveGame");
  await pressButton("Edit details");
  await enterText("Sheet", "F");
  cloud.setConditions(conditions);
  await pressButton("Save");
}

test.each([
  ["unavailable", "Sync is delayed. Shotstone keeps trying."],
  ["cloudFull", "Your cloud storage is full."],
  ["refused", "Sync needs your attention."],
])("an upload that fails with %s shows: %s", async (failure, expectedMessage) => {
  await saveEditWithConditions({ failure });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("the notice that sync turned itself off can be dismissed", async () => {
  await saveEditWithConditions({ accountId: "second-account" });
  await screen.findByText(/^Sync was turned off/);

  await pressButton("Got it");

  expect(screen.queryByText(/^Sync was turned off/)).toBeNull();
});
