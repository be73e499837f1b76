import { screen, userEvent } from "@testing-library/react-native";

import { pressButton } from "./pressButton";

/** Opens the chip or field labelled `label` and chooses `optionName` in its sheet. */
export async function selectOption(label, optionName) {
  await pressButton(new RegExp(`^${label}: `));
  await userEvent.press(await screen.findByRole("radio", { name: optionName }));
}
