import type { ShotInput } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { Pressable, View } from "react-native";

import { useLayoutWidth } from "../../theme";
import { Text } from "../common";
import { ResultRing } from "./ResultRing";

const SINGLE_LINE_MIN_WIDTH = 360;
const TILE_CLASS_NAME = "grow flex-row items-center gap-2 rounded-tile bg-surface-secondary p-2";

export function ShotTile({ shot, onPress }: { shot: ShotInput; onPress?: () => void }) {
  const { t } = useTranslation("game");
  const separator = useLayoutWidth() < SINGLE_LINE_MIN_WIDTH ? "\n" : " · ";
  const call = t(`call.${shot.call}`);
  const turn = t(`turn.${shot.turn}`);
  const rating = t(`rating.${shot.result}`);
  const label = t("shotLabel", { call, turn: turn.toLowerCase(), rating: rating.toLowerCase() });

  const content = (
    <>
      <ResultRing result={shot.result} />
      <View className="flex-1">
        <Text size={15} weight="semibold">
          {rating}
        </Text>
        <Text variant="caption">{`${call}${separator}${t(`shooting.split.${shot.turn}`)}`}</Text>
      </View>
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${TILE_CLASS_NAME} active:opacity-60`}>
      {content}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} className={TILE_CLASS_NAME}>
      {content}
    </View>
  );
}
