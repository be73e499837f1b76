import { useNavigation } from "@react-navigation/native";
import { ALL_TIME_FILTER, type CardFilter } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import Plus from "lucide-react-native/icons/plus";

import { Button, EmptyState } from "../common";
import { HouseIllustration } from "../game";

type EmptyCardProps = { filter: CardFilter; onChangeFilter: (filter: CardFilter) => void };

export function EmptyCard({ filter, onChangeFilter }: EmptyCardProps) {
  const { t } = useTranslation("card");
  const navigation = useNavigation();

  if (filter.seasonId || filter.leagueId) {
    return (
      <EmptyState icon={CalendarSearch} title={t("noMatch.title")} message={t("noMatch.message")}>
        <Button
          variant="secondary"
          label={t("noMatch.action")}
          onPress={() => onChangeFilter(ALL_TIME_FILTER)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<HouseIllustration size={168} />}
      title={t("empty.title")}
      message={t("empty.message")}
    >
      <Button
        variant="secondary"
        icon={Plus}
        label={t("empty.action")}
        onPress={() => navigation.navigate("AddPastGame")}
      />
    </EmptyState>
  );
}
