import { screen, userEvent } from "@testing-library/react-native";

export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
