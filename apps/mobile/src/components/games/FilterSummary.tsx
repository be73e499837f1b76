import { countGames } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { useMatchingResults } from "../../queries/gameListQueries";
import type { GameFilter } from "../../repositories/history/gameFilter";
import { Button, Text } from "../common";
import { RecordText } from "../game";

export function FilterSummary({ filter, onClear }: { filter: GameFilter; onClear: () => void }) {
  const { t } = useTranslation("games");
  const { data: results } = useMatchingResults(filter);

  return (
    <View className="mx-4 flex-row items-center gap-3 border-border border-b px-1">
      <View
        accessible
        role="status"
        aria-live="polite"
        className="flex-1 flex-row flex-wrap items-baseline gap-x-2"
      >
        {results && (
          <>
            <RecordText results={results} size={19} weight="bold" />
            <Text variant="secondary">{t("gameCount", { count: countGames(results) })}</Text>
          </>
        )}
      </View>
      <Button
        variant="link"
        label={t("filter.clear")}
        accessibilityLabel={t("filter.clearAll")}
        onPress={onClear}
      />
    </View>
  );
}
