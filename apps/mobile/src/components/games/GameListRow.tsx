import { useTranslation } from "@shotstone/i18n";
import Trash from "lucide-react-native/icons/trash-2";
import { memo, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon, Text } from "../common";
import { GameRow } from "../game";
import type { GameItem } from "./buildGameListItems";

type GameListRowProps = {
  item: GameItem;
  leagueName: string | undefined;
  isSelected: boolean;
  /** The delete confirmation is open for this game. */
  isDeleting: boolean;
  onOpen: (gameId: string) => void;
  onDelete: (gameId: string) => void;
};

function DeleteIndicator() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="min-w-24 items-center justify-center gap-0.5 bg-danger px-3">
      <Icon icon={Trash} color="onPrimary" />
      <Text variant="caption" weight="semibold" color="onPrimary">
        {t("actions.delete")}
      </Text>
    </View>
  );
}

/** A game in its month's card. A swipe to the left, or a screen reader's action, asks to delete it. */
export const GameListRow = memo(function GameListRow({
  item: { game, isFirstOfMonth, isLastOfMonth },
  leagueName,
  isSelected,
  isDeleting,
  onOpen,
  onDelete,
}: GameListRowProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  // The row stays open behind the confirmation, to show which game it is about.
  useEffect(() => {
    if (isDeleting) return () => swipeableRef.current?.close();
  }, [isDeleting]);

  return (
    <View
      className={`overflow-hidden border-border border-x border-b ${isFirstOfMonth ? "rounded-t-card border-t" : ""} ${isLastOfMonth ? "rounded-b-card" : ""}`}
    >
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={() => <DeleteIndicator />}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableWillOpen={() => onDelete(game.id)}
        onSwipeableClose={() => setIsSwiping(false)}
      >
        <GameRow
          game={game}
          leagueName={leagueName}
          isSelected={isSelected}
          accessibilityActions={[{ name: "delete", label: t("actions.delete") }]}
          onAccessibilityAction={() => onDelete(game.id)}
          onPress={isSwiping ? undefined : () => onOpen(game.id)}
        />
      </Swipeable>
    </View>
  );
});
