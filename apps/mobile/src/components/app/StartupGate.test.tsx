import { createFakePurchases } from "@shotstone/dev/fakePurchases";
import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../../testing/renderApp";

/** Starts the app unlocked, then starts it again with the same preferences and with `purchases`. */
async function restartPaidApp(purchases) {
  const { keyValueStorage } = (await renderApp("noGames")).phone;
  await waitFor(async () => expect(await keyValueStorage.getItem("wasUnlocked")).toBe("true"));
  screen.unmount();
  await renderApp("noGames", { keyValueStorage, purchases });
}

test.each([
  ["fails", {}],
  ["never answers", { isUnlocked: () => new Promise(() => undefined) }],
  ["reports no purchase", { isUnlocked: async () => false }],
])("a user who has paid sees the tabs if the offline store %s", async (_description, methods) => {
  await restartPaidApp({ ...createFakePurchases({ isOffline: true }), ...methods });

  expect(await screen.findByText("No game in progress.")).toBeOnTheScreen();
});

test("a refund locks the app once the store is reachable", async () => {
  await restartPaidApp(createFakePurchases({ isUnlocked: false }));

  expect(await screen.findByRole("button", { name: "Unlock for $9.99" })).toBeOnTheScreen();
});
