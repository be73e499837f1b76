import { GAME_RESULTS } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { ScrollView, View } from "react-native";

import { PickerChip } from "../common";
import { useLeagueOptions } from "../seasons/pickerOptions";
import { NameFilterChip } from "./NameFilterChip";
import type { GameListFilter } from "./useGameListFilter";

type FilterChipsProps = {
  filter: GameListFilter;
  onChange: (changes: Partial<GameListFilter>) => void;
};

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation("games");
  const leagueOptions = useLeagueOptions(filter);
  const resultOptions = GAME_RESULTS.map((value) => ({
    value,
    label: t(`filter.results.${value}`),
  }));

  return (
    <View className="pt-1.5 pb-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        <PickerChip
          label={t("filter.result")}
          options={[{ value: null, label: t("filter.all.result") }, ...resultOptions]}
          value={filter.result}
          onChange={(result) => onChange({ result })}
        />
        {leagueOptions.length > 0 && (
          <PickerChip
            label={t("filter.league")}
            options={[{ value: null, label: t("filter.all.league") }, ...leagueOptions]}
            value={filter.leagueId}
            onChange={(leagueId) => onChange({ leagueId })}
          />
        )}
        <NameFilterChip field="club" value={filter.club} onChange={(club) => onChange({ club })} />
        <NameFilterChip field="team" value={filter.team} onChange={(team) => onChange({ team })} />
      </ScrollView>
    </View>
  );
}
