import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { ThemeScope } from "../../theme";

type ScoreboardPanelProps = { hasRings?: boolean; children: ReactNode };

/** The dark card behind a score. Its content uses the dark tokens in both themes. */
export function ScoreboardPanel({ hasRings = true, children }: ScoreboardPanelProps) {
  return (
    <View className="overflow-hidden rounded-scoreboard bg-scoreboard">
      {hasRings && <ScoreboardRings />}
      <ThemeScope scheme="dark" className="gap-3 p-4">
        {children}
      </ThemeScope>
    </View>
  );
}

/** A faint house in the top right corner of its parent. */
function ScoreboardRings() {
  return (
    <View aria-hidden className="absolute top-0 right-0">
      <Svg width={190} height={170}>
        <G fill="none" stroke="white" strokeOpacity={0.04}>
          <Circle cx={140} cy={28} r={118} strokeWidth={44} />
          <Circle cx={140} cy={28} r={32} strokeWidth={32} />
        </G>
      </Svg>
    </View>
  );
}
