import { SHOT_CALLS, SHOT_RESULTS, SHOT_TURNS, type ShotInput } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useState } from "react";
import { View } from "react-native";

import { FontScaleLimit } from "../../theme";
import { Button, SegmentedControl } from "../common";

type ShotFormProps = {
  initialShot?: ShotInput;
  onSave: (shot: ShotInput) => void;
  onDelete?: () => void;
};

export function ShotForm({ initialShot, onSave, onDelete }: ShotFormProps) {
  const { t } = useTranslation(["scoring", "game", "common"]);
  const [call, setCall] = useState(initialShot?.call ?? null);
  const [turn, setTurn] = useState(initialShot?.turn ?? null);
  const [result, setResult] = useState(initialShot?.result ?? null);
  const shot = call && turn && result && { call, turn, result };

  return (
    <>
      <SegmentedControl
        label={t("edit.call")}
        options={SHOT_CALLS.map((value) => ({ value, label: t(`game:call.${value}`) }))}
        value={call}
        onChange={setCall}
      />
      <SegmentedControl
        label={t("edit.turn")}
        options={SHOT_TURNS.map((value) => ({ value, label: t(`game:turn.${value}`) }))}
        value={turn}
        onChange={setTurn}
      />
      {/* Five labels share one row, so larger text would break them mid-word. */}
      <FontScaleLimit value={1.1}>
        <SegmentedControl
          label={t("edit.result")}
          options={SHOT_RESULTS.map((value) => ({ value, label: t(`game:rating.${value}`) }))}
          value={result}
          onChange={setResult}
        />
      </FontScaleLimit>
      <View className="flex-row flex-wrap gap-2 pt-2">
        {onDelete && (
          <Button
            variant="danger"
            label={t("common:actions.delete")}
            accessibilityLabel={t("edit.deleteShot")}
            onPress={onDelete}
            className="min-w-[45%] grow"
          />
        )}
        <Button
          label={t("common:actions.save")}
          isDisabled={!shot}
          onPress={() => shot && onSave(shot)}
          className="min-w-[45%] grow"
        />
      </View>
    </>
  );
}
