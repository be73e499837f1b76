import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "./testing/renderApp";

test("a database that fails to open shows an error screen", async () => {
  await renderApp("databaseError");

  expect(screen.getByText("Your games couldn’t be opened")).toBeOnTheScreen();
});

test("Retry opens the database with its games intact", async () => {
  await renderApp("databaseError");

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("End 6 of 8")).toBeOnTheScreen();
});

test("an error thrown by a component shows the recovery screen", async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const purchases = {
    isUnlocked: async () => true,
    subscribeToChanges() {
      throw new Error("subscribeToChanges failed");
    },
  };

  await renderApp("noGames", { purchases });

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  consoleError.mockRestore();
});
