import { useTranslation } from "@shotstone/i18n";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import type { TabScreenProps } from "../../navigation/routes";
import { useIsTablet } from "../../theme";
import { IconButton, Screen, SplitView } from "../common";
import { HouseIllustration, SyncBanner } from "../game";
import { RecapPane } from "../recap/RecapPane";
import { FilterChips } from "./FilterChips";
import { FilterSummary } from "./FilterSummary";
import { GameList } from "./GameList";
import { GameListFallback } from "./GameListFallback";
import { NoGamesScreen } from "./NoGamesScreen";
import { SearchField } from "./SearchField";
import { SeasonChip } from "./SeasonChip";
import { useGameList } from "./useGameList";
import { useGameListFilter } from "./useGameListFilter";
import { useGameSelection } from "./useGameSelection";

function SelectedGamePane({ gameId }: { gameId: string | null }) {
  if (gameId !== null) return <RecapPane gameId={gameId} />;
  return (
    <View className="flex-1 items-center justify-center opacity-20">
      <HouseIllustration size={280} />
    </View>
  );
}

export function GamesScreen({ navigation }: TabScreenProps<"Games">) {
  const { t } = useTranslation(["games", "common"]);
  const isTablet = useIsTablet();
  const { filter, isFiltered, updateFilter, clearFilter } = useGameListFilter();
  const list = useGameList(filter);
  const selection = useGameSelection(filter);
  const hasRows = list.items.length > 0;

  if (list.status === "success" && !hasRows && !isFiltered && !list.isFilterChanging) {
    return <NoGamesScreen />;
  }
  return (
    <SplitView>
      <View className={isTablet ? "w-[36%] min-w-[376px] max-w-[430px]" : "w-full"}>
        <Screen
          title={t("common:tabs.Games")}
          isScrollable={false}
          trailing={
            <>
              <SeasonChip
                value={filter.seasonId}
                onChange={(seasonId) => updateFilter({ seasonId })}
              />
              <IconButton
                icon={Plus}
                label={t("addPastGame")}
                onPress={() => navigation.navigate("AddPastGame")}
              />
            </>
          }
        >
          <SearchField value={filter.search} onChange={(search) => updateFilter({ search })} />
          <FilterChips filter={filter} onChange={updateFilter} />
          {isFiltered && hasRows && <FilterSummary filter={filter} onClear={clearFilter} />}
          <GameList
            list={list}
            selection={selection}
            header={<SyncBanner />}
            fallback={<GameListFallback list={list} onClearFilter={clearFilter} />}
          />
        </Screen>
      </View>
      {isTablet && <SelectedGamePane gameId={selection.selectedGameId} />}
    </SplitView>
  );
}
