import type { GameDetails } from "@shotstone/domain";
import { useFormContext, useWatch } from "react-hook-form";

import { useSaveLeague } from "../../queries/gameGroupQueries";
import { LeagueFields } from "../seasons/LeagueFields";
import { useLeagueOptions } from "../seasons/pickerOptions";
import { useLeagueForm } from "../seasons/useLeagueForm";
import { GroupField } from "./GroupField";
import { type NewGroupCallbacks, NewGroupSheet } from "./NewGroupSheet";

function NewLeagueSheet(callbacks: NewGroupCallbacks) {
  const form = useLeagueForm({ name: "", seasonId: null });
  const saveLeague = useSaveLeague(null);

  return (
    <NewGroupSheet type="league" form={form} saveGroup={saveLeague} {...callbacks}>
      <LeagueFields form={form} />
    </NewGroupSheet>
  );
}

export function LeagueField() {
  const { control } = useFormContext<GameDetails>();
  const [seasonId, leagueId] = useWatch({ control, name: ["seasonId", "leagueId"] });
  const options = useLeagueOptions({ seasonId, leagueId });

  return (
    <GroupField
      type="league"
      options={options}
      renderNewGroupSheet={(callbacks) => <NewLeagueSheet {...callbacks} />}
    />
  );
}
