import {
  SHOT_CALLS,
  SHOT_TURNS,
  type ShotCall,
  type ShotResult,
  type ShotTurn,
} from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import type { ShotEntry } from "./useShotEntry";

const RESULT_ROWS: ShotResult[][] = [
  ["perfect", "good"],
  ["fair", "poor", "miss"],
];

export type ShotChoice<Value> = {
  value: Value;
  label: string;
  /** Includes the earlier taps, such as "Hit, out-turn". */
  spokenLabel: string;
  onPress: () => void;
};

type ShotChoices = {
  calls: ShotChoice<ShotCall>[];
  turns: ShotChoice<ShotTurn>[];
  resultRows: ShotChoice<ShotResult>[][];
};

/** Returns the buttons of each step. */
export function useShotChoices(shotEntry: ShotEntry): ShotChoices {
  const { t } = useTranslation("game");
  const { draft, selectCall, selectTurn, selectResult } = shotEntry;
  const earlierLabels = [
    ...(draft.step === "call" ? [] : [t(`call.${draft.call}`)]),
    ...(draft.step === "result" ? [t(`turn.${draft.turn}`)] : []),
  ];

  function createChoice<Value>(
    value: Value,
    label: string,
    selectValue: (value: Value) => void,
  ): ShotChoice<Value> {
    const spokenLabel = [...earlierLabels, label]
      .map((text, index) => (index === 0 ? text : text.toLowerCase()))
      .join(", ");
    return { value, label, spokenLabel, onPress: () => selectValue(value) };
  }

  return {
    calls: SHOT_CALLS.map((call) => createChoice(call, t(`call.${call}`), selectCall)),
    turns: SHOT_TURNS.map((turn) => createChoice(turn, t(`turn.${turn}`), selectTurn)),
    resultRows: RESULT_ROWS.map((row) =>
      row.map((result) => createChoice(result, t(`rating.${result}`), selectResult)),
    ),
  };
}
