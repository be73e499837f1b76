import type { ResultCounts, Season, SeasonsAndLeagues } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";

import { Button, EmptyState } from "../common";
import { GroupRow } from "./GroupRow";
import { GroupSection } from "./GroupSection";
import { GROUP_ICONS } from "./groupIcons";
import { useGroupNavigation } from "./useGroupNavigation";

type GroupListsProps = SeasonsAndLeagues & { resultsById: Record<string, ResultCounts> };

export function GroupLists({ seasons, leagues, resultsById }: GroupListsProps) {
  const { t } = useTranslation("seasons");
  const { formatMediumDate } = useFormatters();
  const { createSeason, createLeague, editSeason, editLeague, openCard } =
    useGroupNavigation(seasons);

  function formatUnbreakableDate(date: string): string {
    return formatMediumDate(date).replaceAll(" ", "\u00a0");
  }

  function describeDates({ startDate, endDate }: Season): string {
    const start = startDate && formatUnbreakableDate(startDate);
    const end = endDate && formatUnbreakableDate(endDate);
    if (start && end) return t("dates.range", { start, end });
    if (start) return t("dates.from", { start });
    return end ? t("dates.until", { end }) : t("dates.none");
  }

  if (seasons.length === 0 && leagues.length === 0) {
    return (
      <EmptyState icon={GROUP_ICONS.league} title={t("empty.title")} message={t("empty.message")}>
        <Button label={t("season.new")} onPress={createSeason} />
        <Button variant="secondary" label={t("league.new")} onPress={createLeague} />
      </EmptyState>
    );
  }
  return (
    <>
      <GroupSection type="season" onCreate={createSeason}>
        {seasons.map((season) => (
          <GroupRow
            key={season.id}
            name={season.name}
            subtitle={describeDates(season)}
            results={resultsById[season.id]}
            onOpenCard={() => openCard({ seasonId: season.id })}
            onEdit={() => editSeason(season)}
          />
        ))}
      </GroupSection>
      <GroupSection type="league" onCreate={createLeague}>
        {leagues.map((league) => (
          <GroupRow
            key={league.id}
            name={league.name}
            subtitle={
              seasons.find(({ id }) => id === league.seasonId)?.name ?? t("league.everySeason")
            }
            results={resultsById[league.id]}
            onOpenCard={() => openCard({ leagueId: league.id })}
            onEdit={() => editLeague(league)}
          />
        ))}
      </GroupSection>
    </>
  );
}
