import { screen, userEvent } from "@testing-library/react-native";

export async function openTab(name) {
  await userEvent.press(await screen.findByRole("tab", { name }));
}
