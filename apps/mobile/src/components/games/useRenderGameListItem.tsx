import type { ListRenderItem } from "@shopify/flash-list";
import { useCallback } from "react";

import { useSeasonsAndLeagues } from "../../queries/gameGroupQueries";
import type { GameListItem } from "./buildGameListItems";
import { GameListRow } from "./GameListRow";
import { MonthHeader } from "./MonthHeader";
import type { GameSelection } from "./useGameSelection";

/**
 * A recycled cell retains an earlier `renderItem`. Defined inside `GameList`, that closure would
 * also retain the pages that the list has since dropped.
 */
export function useRenderGameListItem(
  { selectedGameId, openGame }: GameSelection,
  deletingGameId: string | null,
  onDelete: (gameId: string) => void,
): ListRenderItem<GameListItem> {
  const leagues = useSeasonsAndLeagues().data?.leagues;

  return useCallback(
    ({ item }) => {
      if (item.type === "month") return <MonthHeader month={item.month} results={item.results} />;
      return (
        <GameListRow
          item={item}
          leagueName={leagues?.find(({ id }) => id === item.game.leagueId)?.name}
          isSelected={item.game.id === selectedGameId}
          isDeleting={item.game.id === deletingGameId}
          onOpen={openGame}
          onDelete={onDelete}
        />
      );
    },
    [leagues, selectedGameId, deletingGameId, openGame, onDelete],
  );
}
