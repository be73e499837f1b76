import { getLocalDate, suggestNewSeason } from "@shotstone/domain";

import { useSaveSeason, useSeasonsAndLeagues } from "../../queries/gameGroupQueries";
import { useSeasonOptions } from "../seasons/pickerOptions";
import { SeasonFields } from "../seasons/SeasonFields";
import { useSeasonForm } from "../seasons/useSeasonForm";
import { GroupField } from "./GroupField";
import { type NewGroupCallbacks, NewGroupSheet } from "./NewGroupSheet";

type SeasonFieldProps = { gameStartedAt: string };

function NewSeasonSheet({ gameStartedAt, ...callbacks }: SeasonFieldProps & NewGroupCallbacks) {
  const seasons = useSeasonsAndLeagues().data?.seasons ?? [];
  const form = useSeasonForm(suggestNewSeason(getLocalDate(gameStartedAt), seasons));
  const saveSeason = useSaveSeason(null);

  return (
    <NewGroupSheet type="season" form={form} saveGroup={saveSeason} {...callbacks}>
      <SeasonFields form={form} />
    </NewGroupSheet>
  );
}

export function SeasonField({ gameStartedAt }: SeasonFieldProps) {
  const options = useSeasonOptions();
  return (
    <GroupField
      type="season"
      options={options}
      renderNewGroupSheet={(callbacks) => (
        <NewSeasonSheet gameStartedAt={gameStartedAt} {...callbacks} />
      )}
    />
  );
}
