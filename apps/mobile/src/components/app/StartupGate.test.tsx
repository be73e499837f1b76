import { createFakePurchases } from "@shotstone/dev/fakePurchases";
import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../../testing/renderApp";

function renderPaidApp(purchases) {
  const preferences = { hasSeenWelcome: "true", wasUnlocked: "true" };
  const keyValueStorage = {
    getItem: async (key) => preferences[key] ?? null,
    setItem: async () => undefined,
  };
  return renderApp("noGames", { keyValueStorage, purchases });
}

test("an unlock is saved for the next start", async () => {
  const { phone } = await renderApp("noGames");

  await waitFor(async () =>
    expect(await phone.keyValueStorage.getItem("wasUnlocked")).toBe("true"),
  );
});

test.each([
  ["fails", {}],
  ["never answers", { isUnlocked: () => new Promise(() => undefined) }],
  ["reports no purchase", { isUnlocked: async () => false }],
])("a user who has paid sees the tabs if the offline store %s", async (_description, methods) => {
  await renderPaidApp({ ...createFakePurchases({ isOffline: true }), ...methods });

  expect(await screen.findByText("No game in progress.")).toBeOnTheScreen();
});

test("a refund locks the app once the store is reachable", async () => {
  await renderPaidApp(createFakePurchases({ isUnlocked: false }));

  expect(await screen.findByRole("button", { name: "Unlock for $9.99" })).toBeOnTheScreen();
});
