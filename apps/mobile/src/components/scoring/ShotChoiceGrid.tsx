import Target from "lucide-react-native/icons/target";
import Zap from "lucide-react-native/icons/zap";
import { View } from "react-native";

import { Icon } from "../common";
import { ResultRing } from "../game";
import { ChoiceButton } from "./ChoiceButton";
import { type ShotChoice, useShotChoices } from "./useShotChoices";
import type { ShotEntry } from "./useShotEntry";

function ChoiceGraphic({ value, size }: { value: ShotChoice["value"]; size: number }) {
  switch (value) {
    case "draw":
      return <Icon icon={Target} size={size} color="accent" />;
    case "hit":
      return <Icon icon={Zap} size={size} color="accent" />;
    // The direction of each turn depends on the throwing hand, so no arrow is right for everyone.
    case "in":
    case "out":
      return null;
    default:
      return <ResultRing result={value} size={size} />;
  }
}

type ShotChoiceGridProps = { shotEntry: ShotEntry; isCompact: boolean };

/** The buttons of the current step. They grow to fill the available height. */
export function ShotChoiceGrid({ shotEntry, isCompact }: ShotChoiceGridProps) {
  const rows = useShotChoices(shotEntry);

  return (
    <View className="grow gap-2.5">
      {rows.map((row) => (
        <View key={row[0]?.value} className="grow flex-row gap-2.5">
          {row.map(({ value, label, spokenLabel, onPress }) => (
            <ChoiceButton
              key={value}
              label={label}
              accessibilityLabel={spokenLabel}
              labelSize={rows.length === 1 ? 24 : 20}
              graphic={<ChoiceGraphic value={value} size={isCompact ? 36 : 46} />}
              onPress={onPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
