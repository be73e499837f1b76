import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { useSaveSeason } from "../../queries/gameGroupQueries";
import { FormScreen } from "../common";
import { DeleteGroupButton } from "./DeleteGroupButton";
import { SeasonFields } from "./SeasonFields";
import { useSeasonForm } from "./useSeasonForm";

export function SeasonFormScreen({ route }: StackScreenProps<"SeasonForm">) {
  const { t } = useTranslation("seasons");
  const { id, ...initialValues } = route.params;
  const form = useSeasonForm(initialValues);
  const saveSeason = useSaveSeason(id);

  return (
    <FormScreen
      title={t(id === null ? "season.new" : "season.edit")}
      form={form}
      onSubmit={(input) => saveSeason.mutateAsync(input)}
    >
      <SeasonFields form={form} />
      {id !== null && (
        <DeleteGroupButton type="season" groupId={id} name={initialValues.name} form={form} />
      )}
    </FormScreen>
  );
}
