import { ALL_TIME_FILTER, type CardFilter } from "@shotstone/domain";

import type { TabScreenProps } from "../../navigation/routes";
import { useCard } from "../../queries/cardQueries";
import { useSeasonsAndLeagues } from "../../queries/gameGroupQueries";
import type { PlayerCard } from "../../repositories/history/cardRepository";

type CardScreenState = {
  card: PlayerCard | undefined;
  isError: boolean;
  retryLoad(): void;
  changeFilter(filter: CardFilter): void;
  openShare(): void;
};

/** The route params hold the filter, so that another screen can open the card for a season. */
export function useCardScreen({ route, navigation }: TabScreenProps<"Card">): CardScreenState {
  // Loaded with the card, so that the filter chips do not appear a frame after it.
  useSeasonsAndLeagues();
  const requestedFilter = route.params ? { ...ALL_TIME_FILTER, ...route.params } : null;
  const { data: card, isError, refetch } = useCard(requestedFilter);

  return {
    card,
    isError,
    retryLoad: refetch,
    changeFilter: (filter) => navigation.setParams(filter),
    openShare: () => card && navigation.navigate("Share", { cardFilter: card.filter }),
  };
}
