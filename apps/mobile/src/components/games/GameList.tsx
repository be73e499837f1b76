import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { RefreshControl } from "react-native";

import { useDevice } from "../../device/DeviceProvider";
import { useRefreshControl } from "../common";
import { DeleteGameDialog } from "../game";
import type { GameListItem } from "./buildGameListItems";
import type { GameListState } from "./useGameList";
import type { GameSelection } from "./useGameSelection";
import { useRenderGameListItem } from "./useRenderGameListItem";

/** The distance from either end, in viewport heights, at which the adjacent page is loaded. */
const LOAD_THRESHOLD = 1;

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

type GameListProps = {
  list: GameListState;
  selection: GameSelection;
  header: ReactElement;
  fallback: ReactElement;
};

export function GameList({ list, selection, header, fallback }: GameListProps) {
  const { syncService } = useDevice();
  const refreshControlProps = useRefreshControl(syncService.pullChanges);
  const [deletingGameId, setDeletingGameId] = useState<string | null>(null);
  const renderItem = useRenderGameListItem(selection, deletingGameId, setDeletingGameId);
  const listRef = useRef<FlashListRef<GameListItem>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    if (list.isFilterChanging) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.isFilterChanging]);

  return (
    <>
      <FlashList
        ref={listRef}
        testID="game-list"
        tabIndex={0}
        data={list.items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={header}
        ListEmptyComponent={fallback}
        onStartReached={list.loadNewerGames}
        onStartReachedThreshold={LOAD_THRESHOLD}
        onEndReached={list.loadOlderGames}
        onEndReachedThreshold={LOAD_THRESHOLD}
        // Below the limit, anchoring would only hide the rows that a sync or a filter adds on top.
        maintainVisibleContentPosition={{ disabled: !list.isAtPageLimit }}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      {deletingGameId !== null && (
        <DeleteGameDialog gameId={deletingGameId} onClose={() => setDeletingGameId(null)} />
      )}
    </>
  );
}
