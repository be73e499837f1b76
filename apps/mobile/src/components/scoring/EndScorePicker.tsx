import { type End, type EndScore, type GameFormat, SIDES } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { View } from "react-native";

import { Button, FieldLabel } from "../common";
import { ChoiceButton } from "./ChoiceButton";
import { listPointRows } from "./listPointRows";
import { useEndScoreEntry } from "./useEndScoreEntry";

type EndScorePickerProps = {
  gameFormat: GameFormat;
  /** The end whose score is corrected. */
  end?: End;
  onSave: (score: EndScore) => void;
};

export function EndScorePicker({ gameFormat, end, onSave }: EndScorePickerProps) {
  const { t } = useTranslation(["scoring", "game", "common"]);
  const entry = useEndScoreEntry(onSave, end);

  return (
    <View className="gap-4">
      <View className="min-h-[72px] flex-row gap-2">
        {SIDES.map((side) => (
          <ChoiceButton
            key={side}
            label={t(`game:side.${side}`)}
            isSelected={side === entry.side}
            onPress={() => entry.selectSide(side)}
          />
        ))}
        <ChoiceButton
          label={t("endScore.blank")}
          accessibilityLabel={t("endScore.blankEnd")}
          onPress={entry.saveBlank}
        />
      </View>
      <View role="radiogroup" aria-label={t("endScore.pointsQuestion")} className="gap-2">
        <FieldLabel label={t("endScore.pointsQuestion")} />
        {listPointRows(gameFormat).map((row) => (
          <View key={row[0]} className="min-h-16 flex-row gap-2">
            {row.map((points) => (
              <ChoiceButton
                key={points}
                label={String(points)}
                labelSize={24}
                accessibilityLabel={t("endScore.points", { count: points })}
                isSelected={points === entry.points}
                isDisabled={entry.side === null}
                onPress={() => entry.selectPoints(points)}
              />
            ))}
          </View>
        ))}
      </View>
      <Button
        label={t("common:actions.save")}
        isDisabled={!entry.canSave}
        onPress={entry.saveScore}
      />
    </View>
  );
}
