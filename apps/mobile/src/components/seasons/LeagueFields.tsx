import type { LeagueInput } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { FormProvider, type UseFormReturn, useController } from "react-hook-form";

import { SelectField, Text } from "../common";
import { GroupNameField } from "./GroupNameField";
import { GROUP_ICONS } from "./groupIcons";
import { useSeasonOptions } from "./pickerOptions";

export function LeagueFields({ form }: { form: UseFormReturn<LeagueInput> }) {
  const { t } = useTranslation("seasons");
  const { field } = useController({ control: form.control, name: "seasonId" });
  const seasonOptions = useSeasonOptions();

  return (
    <FormProvider {...form}>
      <GroupNameField type="league" />
      {seasonOptions.length > 0 && (
        <SelectField
          label={t("season.label")}
          icon={GROUP_ICONS.season}
          options={seasonOptions}
          noneLabel={t("league.everySeason")}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      <Text variant="secondary" className="px-1">
        {t("league.hint")}
      </Text>
    </FormProvider>
  );
}
