import { defineScreenStates } from "../support/defineScreenStates";

defineScreenStates("welcome", [
  {
    name: "question",
    scenario: "firstLaunch",
    navigate: (page) => page.getByRole("button", { name: "Turn on sync" }).waitFor(),
  },
]);
