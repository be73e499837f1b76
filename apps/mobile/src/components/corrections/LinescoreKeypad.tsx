import { type EndScore, type GameFormat, MAX_PLANNED_ENDS, SIDES } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";

import { Button, DoubleTapGuard, Text } from "../common";
import { ChoiceButton } from "../scoring/ChoiceButton";
import { listPointRows } from "../scoring/listPointRows";

type LinescoreKeypadProps = {
  gameFormat: GameFormat;
  ends: EndScore[];
  onChange: (ends: EndScore[]) => void;
};

/** Appends one end per tap. */
export function LinescoreKeypad({ gameFormat, ends, onChange }: LinescoreKeypadProps) {
  const { t } = useTranslation(["scoring", "game", "common"]);
  const isFull = ends.length >= MAX_PLANNED_ENDS;

  return (
    <DoubleTapGuard contentKey={String(ends.length)} className="gap-2">
      {SIDES.map((side) => (
        <View
          key={side}
          className={`flex-row items-center gap-1 rounded-card p-1 ${side === "us" ? "bg-accent-tint" : "bg-danger-tint"}`}
        >
          <Text
            weight="semibold"
            color={side === "us" ? "accent" : "danger"}
            maxFontSizeMultiplier={1.2}
            className="w-14 text-center"
          >
            {t(`game:side.${side}`)}
          </Text>
          <View className="flex-1 gap-1">
            {listPointRows(gameFormat).map((row) => (
              <View key={row[0]} className="flex-row gap-1">
                {row.map((points) => (
                  <ChoiceButton
                    key={points}
                    label={String(points)}
                    accessibilityLabel={t("common:labelledValue", {
                      label: t(`game:side.${side}`),
                      value: t("endScore.points", { count: points }),
                    })}
                    isDisabled={isFull}
                    onPress={() => onChange([...ends, { scorer: side, points }])}
                  />
                ))}
              </View>
            ))}
          </View>
        </View>
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={Undo2}
          label={t("undo.shortAction")}
          accessibilityLabel={t("undo.action")}
          isDisabled={ends.length === 0}
          onPress={() => onChange(ends.slice(0, -1))}
          className="min-w-[45%] grow"
        />
        <Button
          variant="secondary"
          label={t("endScore.blankEnd")}
          isDisabled={isFull}
          onPress={() => onChange([...ends, { scorer: "blank", points: 0 }])}
          className="min-w-[45%] grow"
        />
      </View>
    </DoubleTapGuard>
  );
}
