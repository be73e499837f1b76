import { SIDES, type Side } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Hammer from "lucide-react-native/icons/hammer";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { useStartGame } from "../../queries/scoringQueries";
import type { GameOptions } from "../../repositories/game/ownGameRepository";
import { DoubleTapGuard, Icon, Text } from "../common";
import { HouseIllustration } from "../game";
import { ChoiceButton } from "./ChoiceButton";
import { GameOptionFields } from "./GameOptionFields";

const LARGE_ILLUSTRATION_MIN_HEIGHT = 760;

type StartGameFormProps = { defaultOptions: GameOptions; onStarted: (gameId: string) => void };

/** Answering the hammer question starts the game. */
export function StartGameForm({ defaultOptions, onStarted }: StartGameFormProps) {
  const { t } = useTranslation(["scoring", "game"]);
  const isTall = useWindowDimensions().height >= LARGE_ILLUSTRATION_MIN_HEIGHT;
  const [options, setOptions] = useState(defaultOptions);
  const { mutate } = useStartGame();

  function startGame(hammerFirstEnd: Side): void {
    mutate({ ...options, hammerFirstEnd }, { onSuccess: onStarted });
  }

  return (
    <DoubleTapGuard className="grow gap-3">
      <View className="grow items-center justify-center">
        <HouseIllustration size={isTall ? 240 : 104} />
      </View>
      <GameOptionFields
        options={options}
        onChange={(changes) => setOptions({ ...options, ...changes })}
      />
      <View className="px-1 pt-2">
        <Text role="heading" variant="figure" weight="semibold">
          {t("start.question")}
        </Text>
        <Text variant="secondary">{t("start.hint")}</Text>
      </View>
      <View className={`flex-row gap-2.5 ${isTall ? "min-h-36" : "min-h-28"}`}>
        {SIDES.map((side) => (
          <ChoiceButton
            key={side}
            label={t(`game:side.${side}`)}
            labelSize={24}
            accessibilityLabel={t(`start.hammer.${side}`)}
            graphic={<Icon icon={Hammer} size={32} color={side === "us" ? "accent" : "them"} />}
            onPress={() => startGame(side)}
          />
        ))}
      </View>
    </DoubleTapGuard>
  );
}
