import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../testing/pressButton";
import { renderSettings } from "../../testing/renderSettings";

test("a double tap on Save a backup shares one JSON file", async () => {
  const { sharedFiles } = await renderSettings("singleGame");
  const button = screen.getByRole("button", { name: "Save a backup" });

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() =>
    expect(sharedFiles).toMatchObject([
      { fileName: "shotstone-backup-2027-01-07.json", mimeType: "application/json" },
    ]),
  );
});

test.each([
  [/1 row ·/, "shotstone-games-2027-01-07.csv"],
  [/16 rows ·/, "shotstone-shots-2027-01-07.csv"],
])("the spreadsheet option %s shares %s", async (optionName, fileName) => {
  const { sharedFiles } = await renderSettings("singleGame");
  await pressButton("Export for a spreadsheet");

  await pressButton(optionName);

  await waitFor(() => expect(sharedFiles).toMatchObject([{ fileName, mimeType: "text/csv" }]));
});

test("the spreadsheet options are disabled without a finished game", async () => {
  await renderSettings("noGames");

  await pressButton("Export for a spreadsheet");

  expect(await screen.findAllByRole("button", { name: /0 rows/, disabled: true })).toHaveLength(2);
});

test("a failure of the share sheet shows a message", async () => {
  const shareSheet = { shareTextFile: () => Promise.reject(new Error("The disk is full")) };
  await renderSettings("singleGame", { shareSheet });

  await pressButton("Save a backup");

  expect(await screen.findByText(/The file couldn’t be shared/)).toBeOnTheScreen();
});
