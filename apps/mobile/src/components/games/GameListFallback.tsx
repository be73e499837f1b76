import { useTranslation } from "@shotstone/i18n";
import SearchX from "lucide-react-native/icons/search-x";
import { View } from "react-native";

import { Button, EmptyState, ErrorState, Skeleton } from "../common";
import type { GameListState } from "./useGameList";

type GameListFallbackProps = { list: GameListState; onClearFilter: () => void };

/** What the list shows in place of rows: it is loading, it failed, or nothing matches. */
export function GameListFallback({ list, onClearFilter }: GameListFallbackProps) {
  const { t } = useTranslation("games");

  if (list.status === "pending") {
    return (
      <View className="pt-3">
        <Skeleton heights={[196, 260, 196]} />
      </View>
    );
  }
  if (list.status === "error") return <ErrorState onRetry={list.retryLoad} />;
  return (
    <EmptyState icon={SearchX} title={t("noMatch.title")} message={t("noMatch.message")}>
      <Button variant="secondary" label={t("filter.clearAll")} onPress={onClearFilter} />
    </EmptyState>
  );
}
