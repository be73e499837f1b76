import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressButton } from "../../testing/pressButton";
import { renderSettings } from "../../testing/renderSettings";

beforeEach(async () => {
  await renderSettings("noGames");
  await pressButton(/About Shotstone/);
});

test("the tip for keeping the app in front is for the platform's watch", () => {
  const expectedText = Platform.select({ ios: /Return to Clock/, android: /on the watch face/ });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the page warns about devices in sanctioned play", () => {
  expect(screen.getByText(/World Curling’s rules restrict electronic devices/)).toBeOnTheScreen();
});
