import { useFormatters } from "@shotstone/i18n";
import { View } from "react-native";

import { Card, ProgressBar, Text } from "../common";

export function TaskProgress({ label, percent }: { label: string; percent: number }) {
  const { formatPercent } = useFormatters();
  return (
    <Card>
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text weight="medium" className="shrink">
          {label}
        </Text>
        <Text weight="semibold">{formatPercent(percent)}</Text>
      </View>
      <ProgressBar label={label} percent={percent} />
    </Card>
  );
}
