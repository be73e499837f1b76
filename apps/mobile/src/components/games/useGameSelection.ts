import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

import { useMatchingGameId } from "../../queries/gameListQueries";
import type { GameFilter } from "../../repositories/history/gameFilter";
import { useIsTablet } from "../../theme";

export type GameSelection = {
  /** On a tablet, the game last opened if it is still listed, or else the newest. Null on a phone. */
  selectedGameId: string | null;
  openGame: (gameId: string) => void;
};

export function useGameSelection(filter: GameFilter): GameSelection {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [openedGameId, setOpenedGameId] = useState<string | null>(null);
  const { data: matchingId = null } = useMatchingGameId(filter, openedGameId, {
    isEnabled: isTablet,
  });

  const openGame = useCallback(
    (gameId: string) => {
      Keyboard.dismiss();
      if (isTablet) setOpenedGameId(gameId);
      else navigation.navigate("Recap", { gameId });
    },
    [isTablet, navigation],
  );

  return { selectedGameId: isTablet ? matchingId : null, openGame };
}
