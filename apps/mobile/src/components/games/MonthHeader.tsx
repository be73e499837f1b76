import type { ResultCounts } from "@shotstone/domain";
import { useFormatters } from "@shotstone/i18n";
import { View } from "react-native";

import { SectionHeader } from "../common";
import { RecordText } from "../game";

export function MonthHeader({ month, results }: { month: string; results: ResultCounts }) {
  const { formatMonthAndYear } = useFormatters();
  return (
    <View className="py-2">
      <SectionHeader
        title={formatMonthAndYear(month)}
        trailing={<RecordText results={results} variant="caption" size={13} />}
      />
    </View>
  );
}
