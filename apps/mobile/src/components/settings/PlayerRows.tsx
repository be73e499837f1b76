import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import Calendar from "lucide-react-native/icons/calendar";
import User from "lucide-react-native/icons/user";

import { useSeasonsAndLeagues } from "../../queries/gameGroupQueries";
import { useProfile } from "../../queries/profileQueries";
import { joinLabels, ListGroup, ListRow } from "../common";

/** The rows that open the profile and the seasons, each with a summary of its content. */
export function PlayerRows() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const { data: profile } = useProfile();
  const { seasons = [], leagues = [] } = useSeasonsAndLeagues().data ?? {};

  const profileParts = [profile?.team, profile?.club];
  const seasonParts = [
    seasons.length > 0 && t("seasons.seasonCount", { count: seasons.length }),
    leagues.length > 0 && t("seasons.leagueCount", { count: leagues.length }),
  ];
  return (
    <ListGroup>
      <ListRow
        icon={User}
        title={profile?.displayName ?? t("profile.title")}
        subtitle={joinLabels(profileParts) || t("profile.prompt")}
        numberOfLines={2}
        onPress={() => navigation.navigate("Profile")}
      />
      <ListRow
        icon={Calendar}
        title={t("seasons.title")}
        subtitle={joinLabels(seasonParts) || t("seasons.prompt")}
        onPress={() => navigation.navigate("Seasons")}
      />
    </ListGroup>
  );
}
