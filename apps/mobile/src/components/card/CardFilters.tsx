import type { CardFilter } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { ScrollView, View } from "react-native";

import type { PlayerCard } from "../../repositories/history/cardRepository";
import { PickerChip } from "../common";
import { useLeagueOptions, useSeasonOptions } from "../seasons/pickerOptions";

type CardFiltersProps = { card: PlayerCard; onChange: (filter: CardFilter) => void };

/** A chip for each filter that has something to choose. */
export function CardFilters({ card, onChange }: CardFiltersProps) {
  const { t } = useTranslation(["card", "game"]);
  const { filter } = card;
  const seasonOptions = useSeasonOptions();
  const leagueOptions = useLeagueOptions(filter);
  const formatOptions = card.formatOptions.map((value) => ({
    value,
    label: t(`game:gameFormat.${value}`),
  }));

  if (seasonOptions.length + leagueOptions.length + formatOptions.length === 0) return null;
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {seasonOptions.length > 0 && (
          <PickerChip
            label={t("filters.season")}
            placeholder={t("filters.allSeasons")}
            options={[{ value: null, label: t("filters.allSeasons") }, ...seasonOptions]}
            value={filter.seasonId}
            onChange={(seasonId) => onChange({ ...filter, seasonId })}
          />
        )}
        {leagueOptions.length > 0 && (
          <PickerChip
            label={t("filters.league")}
            options={[{ value: null, label: t("filters.allLeagues") }, ...leagueOptions]}
            value={filter.leagueId}
            onChange={(leagueId) => onChange({ ...filter, leagueId })}
          />
        )}
        {formatOptions.length > 0 && (
          <PickerChip
            label={t("filters.format")}
            options={[{ value: null, label: t("filters.allFormats") }, ...formatOptions]}
            value={filter.gameFormat}
            onChange={(gameFormat) => onChange({ ...filter, gameFormat })}
          />
        )}
      </ScrollView>
    </View>
  );
}
