import { useTranslation } from "@shotstone/i18n";

import { ErrorState, Screen, Skeleton } from "../common";
import { SyncBanner } from "../game";
import { DownloadProgress } from "./DownloadProgress";
import { FinishedGameView } from "./FinishedGameView";
import { LiveGameView } from "./LiveGameView";
import { NoGameView } from "./NoGameView";
import { OtherGames } from "./OtherGames";
import { StaleGamePrompt } from "./StaleGamePrompt";
import { TonightActions } from "./TonightActions";
import { useTonightScreen } from "./useTonightScreen";

export function TonightScreen() {
  const { t } = useTranslation();
  const { games, isPending, isError, refreshGames } = useTonightScreen();
  const game = games?.featuredGame;
  const GameView = game?.status === "live" ? LiveGameView : FinishedGameView;

  return (
    <Screen
      title={t("tabs.Tonight")}
      trailing={game && <TonightActions game={game} />}
      width="wide"
      contentKey={[game?.id, game?.status].join()}
      onRefresh={refreshGames}
    >
      <SyncBanner />
      <DownloadProgress />
      {isPending && <Skeleton heights={[272, 104, 104]} />}
      {isError && <ErrorState onRetry={refreshGames} />}
      {game && <GameView key={game.id} game={game} />}
      {game === null && <NoGameView />}
      {games && <OtherGames games={games.otherGames} />}
      {games?.staleGame && (
        <StaleGamePrompt key={`stale:${games.staleGame.id}`} game={games.staleGame} />
      )}
    </Screen>
  );
}
