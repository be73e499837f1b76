import { screen, userEvent, waitFor, within } from "@testing-library/react-native";

import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";
import {
  finishAfterOneEnd,
  finishPhoneGame,
  selectRadio,
  startPhoneGame,
  tapShot,
} from "../../testing/scoring";

describe("in a game won 8–4", () => {
  beforeEach(async () => {
    await renderApp("singleGame");
    await pressButton("Full recap");
    await pressButton("Edit score");
  });

  test("changing an end's scorer moves the hammer of the next end", async () => {
    await pressButton("Change the score of end 1");
    await userEvent.press(screen.getByLabelText("Us"));

    await pressButton("Save");

    expect(await screen.findByLabelText("End 2: Us 2 · Steal. Hammer: Them")).toBeOnTheScreen();
  });

  test("changing the first hammer makes the first end a steal", async () => {
    await selectRadio("Us");

    expect(await screen.findByLabelText("End 1: Them 1 · Steal. Hammer: Us")).toBeOnTheScreen();
  });

  test("an added end follows the last one", async () => {
    await pressButton("Add an end");

    await pressButton("Blank end");

    expect(await screen.findByLabelText("End 9: Blank. Hammer: Them")).toBeOnTheScreen();
  });

  test("deleting an end first says how many shots go with it", async () => {
    await pressButton("Delete end 8");

    expect(screen.getByText("Delete end 8 and its 2 shots?")).toBeOnTheScreen();
  });

  test("the header shows the corrected score", async () => {
    await pressButton("Delete end 8");

    await pressButton("Delete end");

    expect(await screen.findByText("5–4")).toBeOnTheScreen();
  });

  test("deleting an end removes its points", async () => {
    await pressButton("Delete end 8");

    await pressButton("Delete end");

    expect(await screen.findByLabelText("Total: Us 5, Them 4")).toBeOnTheScreen();
  });

  test("a forgotten shot is added to a closed end", async () => {
    await pressButton("Add a shot to end 1");
    for (const name of ["Hit", "Out-turn", "Miss"]) await selectRadio(name);

    await pressButton("Save");

    const firstEnd = within(screen.getByLabelText("End 1"));
    expect(await firstEnd.findByText("Miss")).toBeOnTheScreen();
  });

  test("a shot is deleted", async () => {
    await pressButton("Poor");

    await pressButton("Delete shot");

    await waitFor(() => expect(screen.queryAllByText("Poor").length).toBe(0));
  });
});

test("deleting a final game's only end deletes the game, after saying so", async () => {
  await renderApp("noGames");
  await startPhoneGame();
  await finishAfterOneEnd();
  await pressButton("Full recap");
  await pressButton("Edit score");
  await pressButton("Delete end 1");
  await screen.findByText("Delete the whole game?");

  await pressButton("Delete game");

  expect(await screen.findByText("No game in progress.")).toBeOnTheScreen();
});

test("deleting the only shot of a game with no scored end asks to delete the game", async () => {
  await renderApp("noGames");
  await startPhoneGame();
  await tapShot("Draw, in-turn, good");
  await screen.findByLabelText("1 stone this end");
  await finishPhoneGame();
  await pressButton("Full recap");
  await pressButton("Edit score");
  await pressButton(/in-turn/i);

  await pressButton("Delete shot");

  expect(await screen.findByText("Delete the whole game?")).toBeOnTheScreen();
});
