import { GAME_FORMATS, GAME_LENGTHS } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import type { GameOptions } from "../../repositories/game/ownGameRepository";
import { SegmentedControl } from "../common";

type GameOptionFieldsProps = {
  options: GameOptions;
  onChange: (changes: Partial<GameOptions>) => void;
};

export function GameOptionFields({ options, onChange }: GameOptionFieldsProps) {
  const { t } = useTranslation(["scoring", "game"]);

  return (
    <>
      <SegmentedControl
        label={t("setup.length")}
        options={GAME_LENGTHS.map((count) => ({ value: count, label: t("setup.ends", { count }) }))}
        value={options.plannedEnds}
        onChange={(plannedEnds) => onChange({ plannedEnds })}
      />
      <SegmentedControl
        label={t("setup.format")}
        options={GAME_FORMATS.map((value) => ({ value, label: t(`game:gameFormat.${value}`) }))}
        value={options.gameFormat}
        onChange={(gameFormat) => onChange({ gameFormat })}
      />
    </>
  );
}
