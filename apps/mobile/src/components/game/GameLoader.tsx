import type { Game } from "@shotstone/domain";
import type { ReactNode } from "react";

import { useGame } from "../../queries/gameQueries";
import { ErrorState, Skeleton } from "../common";
import { GameNotFound } from "./GameNotFound";

type GameLoaderProps = { gameId: string; children: (game: Game) => ReactNode };

/** Renders `children` with the game, or else its loading, error or deleted state. */
export function GameLoader({ gameId, children }: GameLoaderProps) {
  const { data: game, isPending, isError, refetch } = useGame(gameId);

  if (isPending) return <Skeleton heights={[292, 192, 208]} />;
  if (isError) return <ErrorState onRetry={refetch} />;
  return game ? children(game) : <GameNotFound />;
}
