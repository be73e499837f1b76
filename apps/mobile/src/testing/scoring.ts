import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "./pressButton";

export async function selectRadio(name) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

/** `shot` is written "Draw, in-turn, good", which is how the label of its third tap starts. */
export async function tapShot(shot) {
  const [call, turn] = shot.split(", ");
  for (const taps of [call, `${call}, ${turn}`, shot]) {
    await pressButton(new RegExp(`^${taps}($|[.])`));
  }
}

/** Starts a game from Tonight, with the hammer, and waits for the logger. */
export async function startPhoneGame() {
  await pressButton("Keep score on this phone");
  await pressButton("Us, we have the hammer");
  await screen.findByText("What was the call?");
}

export async function finishPhoneGame() {
  await pressButton("Finish game");
  await userEvent.press(screen.getByText("Finish game"));
}

/** Blanks the first end from the logger, then finishes the game. */
export async function finishAfterOneEnd() {
  await pressButton("End score");
  await pressButton("Blank end");
  await screen.findByText("End 2 of 8");
  await finishPhoneGame();
}
