import type { End } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { Button, IconButton } from "../common";
import { EndCard } from "../game";
import type { Correction } from "./correction";

type EditableEndCardProps = {
  end: End;
  /** The end in play has no score to correct and cannot be deleted. */
  isOpen: boolean;
  onCorrect: (correction: Correction) => void;
};

export function EditableEndCard({ end, isOpen, onCorrect }: EditableEndCardProps) {
  const { t } = useTranslation("scoring");
  const { number } = end;

  return (
    <EndCard
      end={end}
      isOpen={isOpen}
      onPressShot={(shot) => onCorrect({ type: "updateShot", end, shot })}
    >
      <View className="-mt-1 -mr-1 -mb-2 flex-row flex-wrap items-center gap-x-5 pl-1">
        {!isOpen && (
          <Button
            variant="link"
            icon={Pencil}
            label={t("edit.score")}
            accessibilityLabel={t("edit.changeScore", { number })}
            onPress={() => onCorrect({ type: "updateEnd", end })}
          />
        )}
        <Button
          variant="link"
          icon={Plus}
          label={t("edit.shot")}
          accessibilityLabel={t("edit.addShotToEnd", { number })}
          onPress={() => onCorrect({ type: "addShot", end })}
          className="mr-auto"
        />
        {!isOpen && (
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t("edit.deleteNumberedEnd", { number })}
            onPress={() => onCorrect({ type: "deleteEnd", end })}
          />
        )}
      </View>
    </EndCard>
  );
}
