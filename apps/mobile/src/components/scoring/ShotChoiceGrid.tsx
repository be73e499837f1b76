import { SHOT_POINTS, type ShotCall, type ShotTurn } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Target from "lucide-react-native/icons/target";
import Zap from "lucide-react-native/icons/zap";
import { Pressable, View } from "react-native";

import { Icon, Text } from "../common";
import { ResultRing } from "../game";
import { ChoiceButton, MAX_CHOICE_FONT_SCALE } from "./ChoiceButton";
import { type ShotChoice, useShotChoices } from "./useShotChoices";
import type { ShotEntry } from "./useShotEntry";

const ICONS = { draw: Target, hit: Zap, in: RotateCw, out: RotateCcw };

type WideChoiceButtonProps = { choice: ShotChoice<ShotCall | ShotTurn>; isCompact: boolean };

/** Spans the width, so that either thumb reaches it. */
function WideChoiceButton({ choice, isCompact }: WideChoiceButtonProps) {
  const { t } = useTranslation("scoring");
  const hint = t(`choiceHint.${choice.value}`);

  return (
    <Pressable
      role="button"
      aria-label={`${choice.spokenLabel}. ${hint}`}
      onPress={choice.onPress}
      className="grow flex-row items-center gap-4 rounded-card border border-border bg-surface px-[7%] py-2 active:opacity-60"
    >
      <View className="h-[68px] w-[68px] items-center justify-center rounded-full bg-accent-tint">
        <Icon icon={ICONS[choice.value]} size={36} color="accent" />
      </View>
      <View className="flex-1">
        <Text
          size={isCompact ? 22 : 28}
          weight="semibold"
          maxFontSizeMultiplier={MAX_CHOICE_FONT_SCALE}
        >
          {choice.label}
        </Text>
        <Text variant="secondary">{hint}</Text>
      </View>
    </Pressable>
  );
}

type ShotChoiceGridProps = { shotEntry: ShotEntry; isCompact: boolean };

/** The buttons of the current step. They grow to fill the parent's height. */
export function ShotChoiceGrid({ shotEntry, isCompact }: ShotChoiceGridProps) {
  const { t } = useTranslation("scoring");
  const { calls, turns, resultRows } = useShotChoices(shotEntry);
  const { step } = shotEntry.draft;

  if (step !== "result") {
    const choices = step === "call" ? calls : turns;
    return choices.map((choice) => (
      <WideChoiceButton key={choice.value} choice={choice} isCompact={isCompact} />
    ));
  }
  return resultRows.map((row) => (
    <View key={row[0]?.value} className="grow flex-row gap-2.5">
      {row.map(({ value, label, spokenLabel, onPress }) => (
        <ChoiceButton
          key={value}
          label={label}
          accessibilityLabel={`${spokenLabel}. ${t("endScore.points", { count: SHOT_POINTS[value] })}`}
          graphic={<ResultRing result={value} size={isCompact ? 34 : 50} />}
          onPress={onPress}
        />
      ))}
    </View>
  ));
}
