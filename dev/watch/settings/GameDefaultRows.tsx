import type { WatchSettings } from "@shotstone/domain";

import { GameOptionRows } from "../parts/GameOptionRows";
import { useUpdateWatchSettings } from "../watchQueries";

export function GameDefaultRows({ settings }: { settings: WatchSettings }) {
  const { mutate } = useUpdateWatchSettings();

  return (
    <GameOptionRows
      options={{ plannedEnds: settings.defaultEnds, gameFormat: settings.gameFormat }}
      onChange={({ plannedEnds, gameFormat }) => mutate({ defaultEnds: plannedEnds, gameFormat })}
    />
  );
}
