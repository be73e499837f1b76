import type { IconComponent } from "@shotstone/mobile/src/components/common";
import { useShotChoices } from "@shotstone/mobile/src/components/scoring/useShotChoices";
import type { ShotEntry } from "@shotstone/mobile/src/components/scoring/useShotEntry";
import Target from "lucide-react-native/icons/target";
import Zap from "lucide-react-native/icons/zap";

import { WatchButton } from "../parts/WatchButton";
import { WatchButtonRow } from "../parts/WatchButtonRow";
import { useButtonScale } from "../settings/useButtonScale";

const ICONS: Record<string, IconComponent> = { draw: Target, hit: Zap };
const SHORT_LABELS: Record<string, string> = { in: "In", out: "Out" };

/** The font size at a button scale of 1, and the largest that fits a button's width. */
const LABEL_SIZES = {
  call: { base: 22, max: 34 },
  turn: { base: 36, max: 52 },
  result: { base: 21, max: 28 },
};

export function ShotChoiceRows({ shotEntry }: { shotEntry: ShotEntry }) {
  const { calls, turns, resultRows } = useShotChoices(shotEntry);
  const { scale } = useButtonScale();
  const { step } = shotEntry.draft;
  const rows = { call: [calls], turn: [turns], result: resultRows }[step];
  const { base, max } = LABEL_SIZES[step];

  return rows.map((row) => (
    <WatchButtonRow key={row[0]?.value}>
      {row.map(({ value, label, spokenLabel, onPress }) => (
        <WatchButton
          key={value}
          label={SHORT_LABELS[value] ?? label}
          spokenLabel={spokenLabel}
          icon={ICONS[value]}
          size={Math.min(base * scale, max)}
          onPress={onPress}
        />
      ))}
    </WatchButtonRow>
  ));
}
