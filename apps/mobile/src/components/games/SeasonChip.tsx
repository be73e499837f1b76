import { useTranslation } from "@shotstone/i18n";

import { PickerChip } from "../common";
import { useSeasonOptions } from "../seasons/pickerOptions";

type SeasonChipProps = { value: string | null; onChange: (seasonId: string | null) => void };

export function SeasonChip({ value, onChange }: SeasonChipProps) {
  const { t } = useTranslation("games");
  const seasonOptions = useSeasonOptions();

  if (seasonOptions.length === 0) return null;
  return (
    <PickerChip
      label={t("filter.season")}
      options={[{ value: null, label: t("filter.all.season") }, ...seasonOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
