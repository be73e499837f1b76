import type { StackScreenProps } from "../../navigation/routes";
import { useSaveLeague } from "../../queries/gameGroupQueries";
import { GroupFormScreen } from "./GroupFormScreen";
import { LeagueFields } from "./LeagueFields";
import { useLeagueForm } from "./useLeagueForm";

export function LeagueFormScreen({ route }: StackScreenProps<"LeagueForm">) {
  const { id, ...initialValues } = route.params;
  const form = useLeagueForm(initialValues);
  const saveLeague = useSaveLeague(id);

  return (
    <GroupFormScreen
      type="league"
      group={route.params}
      form={form}
      onSubmit={(input) => saveLeague.mutateAsync(input)}
    >
      <LeagueFields form={form} />
    </GroupFormScreen>
  );
}
