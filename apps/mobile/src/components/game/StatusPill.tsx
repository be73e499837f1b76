import { type Game, getGameResult } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Text } from "../common";

export const STATUS_CLASS_NAMES = {
  live: "bg-live",
  win: "bg-win",
  loss: "bg-white/15",
  tie: "bg-white/15",
  abandoned: "bg-white/15",
};

export function StatusPill({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const status = game.status === "final" ? getGameResult(game.score) : game.status;

  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${STATUS_CLASS_NAMES[status]}`}
    >
      {status === "live" && <View className="h-1.5 w-1.5 rounded-full bg-white" />}
      <Text
        variant="caption"
        weight="bold"
        color={status === "win" ? "onWin" : "text"}
        className="uppercase tracking-[0.6px]"
      >
        {t(`result.${status}`)}
      </Text>
    </View>
  );
}
