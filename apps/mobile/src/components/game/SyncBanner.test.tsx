import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";

test.each([
  ["unavailable", "Sync is delayed. Shotstone keeps trying."],
  ["cloudFull", "Your cloud storage is full."],
  ["refused", "Sync needs your attention."],
])("an upload that fails with %s shows: %s", async (failure, expectedMessage) => {
  const { cloud } = await renderApp("liveGame");
  await pressButton("Edit details");
  await userEvent.paste(await screen.findByLabelText("Sheet"), "F");
  cloud.setConditions({ failure });

  await pressButton("Save");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
