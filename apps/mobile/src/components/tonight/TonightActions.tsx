import type { Game } from "@shotstone/domain";

import { EditDetailsButton } from "../game";
import { RecapActions } from "../recap/RecapActions";
import { LastActivity } from "./LastActivity";

export function TonightActions({ game }: { game: Game }) {
  if (game.status !== "live") return <RecapActions game={game} />;
  return (
    <>
      <LastActivity game={game} />
      <EditDetailsButton gameId={game.id} />
    </>
  );
}
