import { createFakePurchases } from "@shotstone/dev/fakePurchases";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";

test("the question names the platform's cloud", async () => {
  await renderApp("firstLaunch");

  const expectedText = Platform.select({
    ios: /your own iCloud/,
    android: /your own Google Drive/,
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a double tap on Turn on sync requests authorization once", async () => {
  const { phone } = await renderApp("firstLaunch");
  const button = screen.getByRole("button", { name: "Turn on sync" });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByRole("heading", { name: "Tonight" });

  expect(phone.cloudStore.getCallCounts().requestAuthorization).toBe(1);
});

test("Not now makes no cloud call", async () => {
  const { phone } = await renderApp("firstLaunch");

  await pressButton("Not now");
  await screen.findByRole("heading", { name: "Tonight" });

  expect(Object.values(phone.cloudStore.getCallCounts())).toEqual([0, 0, 0, 0, 0]);
});

test("a user who has not paid continues to the unlock screen", async () => {
  await renderApp("firstLaunch", { purchases: createFakePurchases({ isUnlocked: false }) });

  await pressButton("Not now");

  expect(await screen.findByRole("button", { name: "Unlock for $9.99" })).toBeOnTheScreen();
});
