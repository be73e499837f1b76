import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";
import { finishAfterOneEnd, selectRadio } from "../../testing/scoring";

test("the game starts with the chosen length", async () => {
  await renderApp("noGames");
  await pressButton("Keep score on this phone");
  await selectRadio("10 ends");

  await pressButton("Them, they have the hammer");

  await screen.findByText("What was the call?");

  expect(screen.getByText("End 1 of 10")).toBeOnTheScreen();
});

test("the game starts with the chosen hammer", async () => {
  await renderApp("noGames");
  await pressButton("Keep score on this phone");

  await pressButton("Them, they have the hammer");
  await screen.findByText("What was the call?");

  expect(screen.getByLabelText("Hammer: Them")).toBeOnTheScreen();
});

test("a double tap starts one game", async () => {
  const { phone } = await renderApp("noGames");
  const database = await phone.openDatabase();
  await pressButton("Keep score on this phone");
  const button = await screen.findByLabelText("Us, we have the hammer");

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText("What was the call?");
  expect(await database.queryRows("SELECT id FROM game_summaries")).toHaveLength(1);
});

test("the format is prefilled from the previous game", async () => {
  await renderApp("noGames");
  await pressButton("Keep score on this phone");
  await selectRadio("Doubles");
  await pressButton("Us, we have the hammer");
  await finishAfterOneEnd();

  await pressButton("Keep score on this phone");

  expect(await screen.findByRole("radio", { name: "Doubles" })).toBeChecked();
});
