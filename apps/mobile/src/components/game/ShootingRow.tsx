import type { Shooting } from "@shotstone/domain";
import { View } from "react-native";

import { useFontScale } from "../../theme";
import { ProgressBar, Text } from "../common";
import { useShootingText } from "./useShootingText";

/** A labelled bar with its percentage and shot count. It wraps at large font scales. */
export function ShootingRow({ label, shooting }: { label: string; shooting: Shooting }) {
  const fontScale = useFontScale();
  const { percent, shots, accessibilityLabel } = useShootingText(label, shooting);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="flex-row flex-wrap items-center gap-x-1"
    >
      <Text size={15} style={{ minWidth: 78 * fontScale }}>
        {label}
      </Text>
      <View aria-hidden className="min-w-8 flex-1">
        <ProgressBar percent={shooting.percent ?? 0} label={label} />
      </View>
      <Text size={15} weight="semibold" className="text-right" style={{ minWidth: 44 * fontScale }}>
        {percent}
      </Text>
      <Text variant="caption" className="text-right" style={{ minWidth: 62 * fontScale }}>
        {shots}
      </Text>
    </View>
  );
}
