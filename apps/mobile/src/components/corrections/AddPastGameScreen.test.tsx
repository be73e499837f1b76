import { screen } from "@testing-library/react-native";

import { openTab } from "../../testing/openTab";
import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";
import { selectRadio } from "../../testing/scoring";

beforeEach(async () => {
  await renderApp("singleGame");
  await openTab("Games");
  await pressButton("Add a past game");
});

test("a saved game opens as a recap without shooting figures", async () => {
  await pressButton("Us: 3 points");
  await pressButton("Them: 1 point");

  await pressButton("Save");

  await screen.findByText(/^No stones were logged/);
  expect(screen.getByLabelText("Total: Us 3, Them 1")).toBeOnTheScreen();
});

test("Undo last removes the latest end", async () => {
  await pressButton("Us: 3 points");
  await pressButton("Them: 1 point");

  await pressButton("Undo last");

  expect(screen.getByLabelText("Total: Us 3, Them 0")).toBeOnTheScreen();
});

test("a game without an end is refused", async () => {
  await pressButton("Save");

  expect(await screen.findByText("Enter the score of at least one end.")).toBeOnTheScreen();
});

test("a seven is refused in doubles", async () => {
  await pressButton("Us: 7 points");
  await selectRadio("Doubles");

  await pressButton("Save");

  expect(await screen.findByText(/^A doubles end is worth 6 at most/)).toBeOnTheScreen();
});
