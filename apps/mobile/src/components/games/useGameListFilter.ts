import type { GameReferences, GameResult } from "@shotstone/domain";
import { useState } from "react";

import { useSeasonsAndLeagues } from "../../queries/gameGroupQueries";

export type GameListFilter = GameReferences & {
  result: GameResult | null;
  club: string | null;
  team: string | null;
  search: string;
};

const EMPTY_FILTER: GameListFilter = {
  seasonId: null,
  leagueId: null,
  result: null,
  club: null,
  team: null,
  search: "",
};

export type GameListFilterState = {
  filter: GameListFilter;
  isFiltered: boolean;
  updateFilter: (changes: Partial<GameListFilter>) => void;
  clearFilter: () => void;
};

export function useGameListFilter(): GameListFilterState {
  const [selection, setSelection] = useState(EMPTY_FILTER);
  const { data } = useSeasonsAndLeagues();

  // A season or league stops filtering when it is deleted.
  const filter = {
    ...selection,
    seasonId: data?.seasons.find(({ id }) => id === selection.seasonId)?.id ?? null,
    leagueId: data?.leagues.find(({ id }) => id === selection.leagueId)?.id ?? null,
  };

  return {
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    updateFilter: (changes) => setSelection((current) => ({ ...current, ...changes })),
    clearFilter: () => setSelection(EMPTY_FILTER),
  };
}
