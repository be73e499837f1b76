import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { openTab } from "../../testing/openTab";
import { pressButton } from "../../testing/pressButton";
import { renderApp } from "../../testing/renderApp";

const PLAYER_NAMES = ["Robin", "Northern Four", "Lakeview CC"];
const OPPONENT_NAMES = ["Team Lindqvist", "Club Championship"];

function findPreview() {
  return screen.findByLabelText(/^Preview:/);
}

async function openGameShare() {
  await pressButton("Full recap");
  await pressButton("Share");
  await findPreview();
}

async function openCardShare() {
  await openTab("Card");
  await pressButton("Share your card");
  await findPreview();
}

async function turnOnSwitch(name) {
  fireEvent.press(screen.getByRole("switch", { name }));
  await screen.findByRole("switch", { name, checked: true });
}

/** Returns those of `names` that occur in the preview's text or in any string prop, such as a label. */
async function findPreviewNames(names = [...PLAYER_NAMES, ...OPPONENT_NAMES]) {
  const strings = (await findPreview())
    .findAll(() => true)
    .flatMap((element) => Object.values(element.props).flat())
    .filter((value) => typeof value === "string");
  return names.filter((name) => strings.some((text) => text.includes(name)));
}

test("a game image shows every name by default", async () => {
  await renderApp("finishedGame");

  await openGameShare();

  expect(await findPreviewNames()).toEqual([...PLAYER_NAMES, ...OPPONENT_NAMES]);
});

test.each([
  { image: "game", openShare: openGameShare, switchName: "Hide opponent", expected: PLAYER_NAMES },
  { image: "game", openShare: openGameShare, switchName: "Hide my name", expected: OPPONENT_NAMES },
  { image: "card", openShare: openCardShare, switchName: "Hide my name", expected: [] },
])(
  "$switchName removes its names from the $image image and its labels",
  async ({ openShare, switchName, expected }) => {
    await renderApp("finishedGame");
    await openShare();

    await turnOnSwitch(switchName);

    expect(await findPreviewNames()).toEqual(expected);
  },
);

test("no image is shown until a remembered switch has been read", async () => {
  const { services } = await renderApp("finishedGame");
  const readCallbacks = [];
  services.keyValueStorage.getItem = () => new Promise((resolve) => readCallbacks.push(resolve));

  await pressButton("Full recap");
  await pressButton("Share");
  await waitFor(() => expect(readCallbacks).toHaveLength(2));

  expect(screen.queryByLabelText(/^Preview:/)).toBeNull();
});

test("remembered switches apply to the first image shown", async () => {
  const { services } = await renderApp("finishedGame");
  await services.keyValueStorage.setItem("isOpponentHidden", "true");
  await services.keyValueStorage.setItem("isPlayerNameHidden", "true");

  await openGameShare();

  expect(await findPreviewNames()).toEqual([]);
});

test("a game image never contains the notes", async () => {
  await renderApp("longText");

  await openGameShare();

  expect(await findPreviewNames(["Frost crept in"])).toEqual([]);
});

test("no text in an image follows the system font scale", async () => {
  await renderApp("singleGame");

  await openGameShare();

  const texts = within(await findPreview()).getAllByText(/./);
  expect(texts.filter((text) => text.props.allowFontScaling !== false)).toHaveLength(0);
});

test("a double tap on Share shares one file, with no name in its file name", async () => {
  const { sharedFiles } = await renderApp("finishedGame");
  await openGameShare();
  const shareButton = screen.getByRole("button", { name: "Share" });

  fireEvent.press(shareButton);
  fireEvent.press(shareButton);

  await waitFor(() =>
    expect(sharedFiles).toEqual([
      { fileName: "shotstone-game-2027-01-07.png", uri: "file:///cache/capture.png" },
    ]),
  );
});

test("a failed capture shows a message", async () => {
  await renderApp("singleGame", { captureImage: () => Promise.reject(new Error("disk is full")) });
  await openGameShare();

  await pressButton("Share");

  expect(await screen.findByText(/^The image couldn’t be shared/)).toBeOnTheScreen();
});

test("a name added from the composer appears in the image", async () => {
  await renderApp("singleGame");
  await openCardShare();

  await pressButton("Add your name");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Morgan");
  await pressButton("Save");

  expect(await screen.findByLabelText(/^Preview:.*Morgan/)).toBeOnTheScreen();
});
