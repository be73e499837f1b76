import { SHOT_CALLS, SHOT_TURNS, type ShotInput, type ShotResult } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import type { ShotEntry } from "./useShotEntry";

const RESULT_ROWS: ShotResult[][] = [
  ["perfect", "good"],
  ["fair", "poor", "miss"],
];

export type ShotChoice = {
  value: ShotInput[keyof ShotInput];
  label: string;
  /** Includes the earlier taps, such as "Hit, out-turn". */
  spokenLabel: string;
  onPress: () => void;
};

/** Returns the buttons of the current step, by row. */
export function useShotChoices(shotEntry: ShotEntry): ShotChoice[][] {
  const { t } = useTranslation("game");
  const { draft, selectCall, selectTurn, selectResult } = shotEntry;
  const earlierLabels = [
    ...(draft.step === "call" ? [] : [t(`call.${draft.call}`)]),
    ...(draft.step === "result" ? [t(`turn.${draft.turn}`)] : []),
  ];

  function createChoice<Value extends ShotChoice["value"]>(
    value: Value,
    label: string,
    selectValue: (value: Value) => void,
  ): ShotChoice {
    const spokenLabel = [...earlierLabels, label]
      .map((text, index) => (index === 0 ? text : text.toLowerCase()))
      .join(", ");
    return { value, label, spokenLabel, onPress: () => selectValue(value) };
  }

  switch (draft.step) {
    case "call":
      return [SHOT_CALLS.map((call) => createChoice(call, t(`call.${call}`), selectCall))];
    case "turn":
      return [SHOT_TURNS.map((turn) => createChoice(turn, t(`turn.${turn}`), selectTurn))];
    case "result":
      return RESULT_ROWS.map((row) =>
        row.map((result) => createChoice(result, t(`rating.${result}`), selectResult)),
      );
  }
}
