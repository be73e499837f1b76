import { useNavigation } from "@react-navigation/native";
import { getLocalDate, type League, type Season, suggestNewSeason } from "@shotstone/domain";

import type { TabParamList } from "../../navigation/routes";
import { useServices } from "../../services/ServicesContext";

type GroupNavigation = {
  createSeason: () => void;
  createLeague: () => void;
  editSeason: (season: Season) => void;
  editLeague: (league: League) => void;
  openCard: (params: TabParamList["Card"]) => void;
};

export function useGroupNavigation(seasons: Season[]): GroupNavigation {
  const navigation = useNavigation();
  const { clock } = useServices();

  function createSeason(): void {
    const suggestion = suggestNewSeason(getLocalDate(clock.getTime()), seasons);
    navigation.navigate("SeasonForm", { id: null, ...suggestion });
  }

  return {
    createSeason,
    createLeague: () => navigation.navigate("LeagueForm", { id: null, name: "", seasonId: null }),
    editSeason: (season) => navigation.navigate("SeasonForm", season),
    editLeague: (league) => navigation.navigate("LeagueForm", league),
    openCard: (params) => navigation.navigate("Tabs", { screen: "Card", params }, { pop: true }),
  };
}
