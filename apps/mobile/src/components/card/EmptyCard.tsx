import { ALL_TIME_FILTER, type CardFilter } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import CalendarSearch from "lucide-react-native/icons/calendar-search";

import { Button, EmptyState } from "../common";
import { AddPastGameButton, HouseIllustration } from "../game";

type EmptyCardProps = { filter: CardFilter; onChangeFilter: (filter: CardFilter) => void };

export function EmptyCard({ filter, onChangeFilter }: EmptyCardProps) {
  const { t } = useTranslation("card");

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
      <AddPastGameButton />
    </EmptyState>
  );
}
