import { createFakeCloud } from "@shotstone/dev/fakeCloudStore";
import { createFakePurchases } from "@shotstone/dev/fakePurchases";
import { createSampleHistory } from "@shotstone/dev/sampleData/createSampleHistory";
import { TEST_START_TIME } from "@shotstone/domain/testing/createTestContext";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";

async function renderLockedApp(purchaseState = {}) {
  const purchases = createFakePurchases({ isUnlocked: false, ...purchaseState });
  await renderApp("singleGame", { purchases });
  return purchases;
}

test("a locked user can turn sync on and see the waiting games counted", async () => {
  const initialRecords = createSampleHistory({ now: TEST_START_TIME, gameCount: 12 });
  await renderApp("firstLaunch", {
    purchases: createFakePurchases({ isUnlocked: false }),
    cloudStore: createFakeCloud({ initialRecords }).createStore("phone"),
  });
  await pressButton("Not now");

  await userEvent.press(await screen.findByRole("switch", { name: "Cloud sync" }));

  expect(await screen.findByText("12")).toBeOnTheScreen();
});

test("a double tap starts one purchase", async () => {
  const purchaseUnlock = jest.spyOn(await renderLockedApp(), "purchaseUnlock");
  const button = await screen.findByRole("button", { name: "Unlock for $9.99" });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByRole("heading", { name: "Tonight" });

  expect(purchaseUnlock).toHaveBeenCalledTimes(1);
});

test("Restore purchase is disabled during a purchase", async () => {
  const purchases = await renderLockedApp();
  purchases.purchaseUnlock = () => new Promise(() => undefined);

  await pressButton("Unlock for $9.99");
  await screen.findByText("Purchasing…");

  expect(screen.getByRole("button", { name: "Restore purchase" })).toBeDisabled();
});

test("a failed purchase can be tried again", async () => {
  const purchases = await renderLockedApp({ outcome: "failed" });
  await pressButton("Unlock for $9.99");
  await screen.findByText(/The purchase didn’t go through/);
  purchases.setState({ outcome: "purchased" });

  await pressButton("Unlock for $9.99");

  expect(await screen.findByRole("heading", { name: "Tonight" })).toBeOnTheScreen();
});

test("Retry loads the price once the store is reachable", async () => {
  const purchases = await renderLockedApp({ isOffline: true });
  await screen.findByText(/The store can’t be reached/);
  purchases.setState({ isOffline: false });

  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: "Unlock for $9.99" })).toBeOnTheScreen();
});

test("a restore that fails offline is not reported as a missing purchase", async () => {
  await renderLockedApp({ isOffline: true });

  await pressButton("Restore purchase");

  expect(await screen.findByText(/Your purchase couldn’t be restored/)).toBeOnTheScreen();
});

test.each([
  ["Unlock for $9.99", "Shotstone is unlocked. Good curling!"],
  ["Restore purchase", "Purchase restored. Welcome back!"],
])("%s announces %j", async (buttonName, expectedMessage) => {
  await renderLockedApp({ canRestore: true });

  await pressButton(buttonName);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage),
  );
});
