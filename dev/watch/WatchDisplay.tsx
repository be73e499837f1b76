import type { WatchSettings } from "@shotstone/domain";
import { useFailedWriteToast } from "@shotstone/mobile/src/components/app/useFailedWriteToast";
import { useDevice } from "@shotstone/mobile/src/device/DeviceProvider";
import { useGame, useTonightGames } from "@shotstone/mobile/src/queries/gameQueries";
import { useWatchSettings } from "@shotstone/mobile/src/queries/profileQueries";
import type { KeyValueStorage } from "@shotstone/sync";

import { LiveGamePages } from "./game/LiveGamePages";
import { HomePage } from "./home/HomePage";
import { SyncQuestionPage } from "./home/SyncQuestionPage";
import { WatchFace } from "./WatchFace";
import { useSyncQuestion } from "./watchQueries";

/** Reads the game through `useGame`, the query that the scoring hooks wait for after a write. */
function LiveGame({ gameId, settings }: { gameId: string; settings: WatchSettings }) {
  const { data: game } = useGame(gameId);
  return game?.status === "live" ? <LiveGamePages game={game} settings={settings} /> : null;
}

type WatchDisplayProps = {
  storage: KeyValueStorage;
  isFaceVisible: boolean;
  onOpenApp: () => void;
};

export function WatchDisplay({ storage, isFaceVisible, onOpenApp }: WatchDisplayProps) {
  const { store, queryClient } = useDevice();
  const { isAnswered, saveAnswer } = useSyncQuestion(storage);
  const { data: settings } = useWatchSettings();
  const { data: games } = useTonightGames();
  useFailedWriteToast(queryClient);

  if (!settings || !games || isAnswered === undefined) return null;

  const game = games.featuredGame;
  const liveGame = game?.status === "live" && game.scoringDeviceId === store.deviceId ? game : null;
  if (isFaceVisible) return <WatchFace game={liveGame} onOpenApp={onOpenApp} />;
  if (!isAnswered) return <SyncQuestionPage onAnswer={saveAnswer} />;
  if (liveGame) return <LiveGame gameId={liveGame.id} settings={settings} />;
  return <HomePage settings={settings} />;
}
