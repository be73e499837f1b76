import type { StackScreenProps } from "../../navigation/routes";
import { useSaveSeason } from "../../queries/gameGroupQueries";
import { GroupFormScreen } from "./GroupFormScreen";
import { SeasonFields } from "./SeasonFields";
import { useSeasonForm } from "./useSeasonForm";

export function SeasonFormScreen({ route }: StackScreenProps<"SeasonForm">) {
  const { id, ...initialValues } = route.params;
  const form = useSeasonForm(initialValues);
  const saveSeason = useSaveSeason(id);

  return (
    <GroupFormScreen
      type="season"
      group={route.params}
      form={form}
      onSubmit={(input) => saveSeason.mutateAsync(input)}
    >
      <SeasonFields form={form} />
    </GroupFormScreen>
  );
}
