import type { SeasonInput } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { FormProvider, type UseFormReturn, useController } from "react-hook-form";

import { DateField, Text } from "../common";
import { GroupNameField } from "./GroupNameField";

function SeasonDateField({ name }: { name: "startDate" | "endDate" }) {
  const { t } = useTranslation("seasons");
  // The order of the two dates is reported on endDate, whichever of them changed.
  const { field, fieldState } = useController<SeasonInput>({ name, rules: { deps: "endDate" } });

  return (
    <DateField
      label={t(`season.${name}`)}
      value={field.value}
      error={fieldState.error && t("season.endBeforeStart")}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}

export function SeasonFields({ form }: { form: UseFormReturn<SeasonInput> }) {
  const { t } = useTranslation("seasons");
  return (
    <FormProvider {...form}>
      <GroupNameField type="season" />
      <SeasonDateField name="startDate" />
      <SeasonDateField name="endDate" />
      <Text variant="secondary" className="px-1">
        {t("season.hint")}
      </Text>
    </FormProvider>
  );
}
