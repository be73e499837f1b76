import { GAME_LENGTHS } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import type { GameOptions } from "@shotstone/mobile/src/repositories/game/ownGameRepository";

import { WatchRow } from "./WatchRow";

type GameOptionRowsProps = { options: GameOptions; onChange: (options: GameOptions) => void };

/** A tap on a row selects its next value. */
export function GameOptionRows({ options, onChange }: GameOptionRowsProps) {
  const { t } = useTranslation("game");
  const { plannedEnds, gameFormat } = options;
  const nextLength = GAME_LENGTHS.find((length) => length > plannedEnds) ?? GAME_LENGTHS[0];
  const nextFormat = gameFormat === "fours" ? "doubles" : "fours";

  return (
    <>
      <WatchRow
        title="Game length"
        value={`${plannedEnds} ends`}
        onPress={() => onChange({ plannedEnds: nextLength, gameFormat })}
      />
      <WatchRow
        title="Format"
        value={t(`gameFormat.${gameFormat}`)}
        onPress={() => onChange({ plannedEnds, gameFormat: nextFormat })}
      />
    </>
  );
}
