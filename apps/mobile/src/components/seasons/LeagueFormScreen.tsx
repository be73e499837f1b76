import { useTranslation } from "@shotstone/i18n";

import type { StackScreenProps } from "../../navigation/routes";
import { useSaveLeague } from "../../queries/gameGroupQueries";
import { FormScreen } from "../common";
import { DeleteGroupButton } from "./DeleteGroupButton";
import { LeagueFields } from "./LeagueFields";
import { useLeagueForm } from "./useLeagueForm";

export function LeagueFormScreen({ route }: StackScreenProps<"LeagueForm">) {
  const { t } = useTranslation("seasons");
  const { id, ...initialValues } = route.params;
  const form = useLeagueForm(initialValues);
  const saveLeague = useSaveLeague(id);

  return (
    <FormScreen
      title={t(id === null ? "league.new" : "league.edit")}
      form={form}
      onSubmit={(input) => saveLeague.mutateAsync(input)}
    >
      <LeagueFields form={form} />
      {id !== null && (
        <DeleteGroupButton type="league" groupId={id} name={initialValues.name} form={form} />
      )}
    </FormScreen>
  );
}
