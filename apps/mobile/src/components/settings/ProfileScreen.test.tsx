import { saveProfile } from "@shotstone/domain";
import { createTestContext } from "@shotstone/domain/testing/createTestContext";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../../testing/pressButton";
import { renderSettings } from "../../testing/renderSettings";

async function fillProfile(textsByLabel) {
  const environment = await renderSettings("noGames");
  await pressButton(/Profile/);
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  return environment;
}

test("Settings shows the saved team and club", async () => {
  await fillProfile({ Team: "Northern Four", Club: "Lakeview CC" });

  await pressButton("Save");

  expect(await screen.findByText("Northern Four · Lakeview CC")).toBeOnTheScreen();
});

test("a name of 81 characters gets a message at the field", async () => {
  await fillProfile({ Name: "a".repeat(81) });

  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Shorten this to 80 characters or fewer.",
  );
});

test("saving the team keeps a name that the watch changed meanwhile", async () => {
  const { watch } = await fillProfile({ Team: "Northern Four" });
  const noRecords = { profile: null, details: null };
  const [record] = saveProfile(noRecords, { displayName: "Robin" }, createTestContext());
  await act(() => watch.cloudStore.putRecord(record));
  await screen.findByText("Robin", { includeHiddenElements: true });

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Northern Four/ })).toHaveTextContent(/Robin/);
});

test("emptying a field removes its value", async () => {
  await fillProfile({ Name: "Robin" });
  await pressButton("Save");
  await pressButton(/Robin/);

  fireEvent.changeText(await screen.findByLabelText("Name"), "");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Profile/ })).toBeOnTheScreen();
});
