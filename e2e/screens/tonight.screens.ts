import { defineScreenStates } from "../support/defineScreenStates";

defineScreenStates("tonight", [
  {
    name: "live",
    scenario: "liveGame",
    navigate: (page) => page.getByRole("heading", { name: "Tonight" }).waitFor(),
  },
]);
