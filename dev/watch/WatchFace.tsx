import { type Game, getCurrentEndNumber } from "@shotstone/domain";
import { Text } from "@shotstone/mobile/src/components/common";
import { StoneLogo } from "@shotstone/mobile/src/components/game";
import dayjs from "dayjs";
import { Pressable, View } from "react-native";

import { useWatchTime } from "./useWatchTime";

/** The time and the widget, which opens the app. */
export function WatchFace({ game, onOpenApp }: { game: Game | null; onOpenApp: () => void }) {
  const now = useWatchTime();

  return (
    <View className="flex-1 justify-center gap-5 pb-3">
      <Text size={78} weight="medium" className="pr-3 text-right">
        {dayjs(now).format("h:mm")}
      </Text>
      <Pressable
        role="button"
        onPress={() => onOpenApp()}
        className="h-[94px] justify-center gap-0.5 rounded-[18px] bg-surface-secondary px-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <StoneLogo size={18} />
          <Text variant="secondary" weight="semibold">
            Shotstone
          </Text>
        </View>
        {game ? (
          <Text size={20} weight="semibold">
            <Text size={20} weight="semibold" color="us">{`US ${game.score.us}`}</Text>
            {` – ${game.score.them} THEM · E${getCurrentEndNumber(game)}`}
          </Text>
        ) : (
          <Text size={20} weight="semibold">
            No game in progress
          </Text>
        )}
      </Pressable>
    </View>
  );
}
