import { ListRow } from "@shotstone/mobile/src/components/common";
import { useDevice } from "@shotstone/mobile/src/device/DeviceProvider";
import { saveGameCommand } from "@shotstone/mobile/src/repositories/game/gameRepository";
import { listLatestGames } from "@shotstone/mobile/src/repositories/history/gameSummaryRepository";

/** Deletes the latest final game in the watch's database, which stands in for the user's tablet. */
export function RemoteDeleteRow() {
  const { store } = useDevice();

  async function deleteLatestGame(): Promise<void> {
    const [game] = await listLatestGames(store, {}, 1);
    if (game) await saveGameCommand(store, game.id, { type: "deleteGame" });
  }

  return <ListRow title="Delete the latest game elsewhere" onPress={deleteLatestGame} />;
}
