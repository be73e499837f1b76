import { useNavigation } from "@react-navigation/native";
import { countGames } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Trash from "lucide-react-native/icons/trash-2";
import { useEffect, useState } from "react";

import {
  type GameGroupType,
  useDeleteGroup,
  useGroupResults,
} from "../../queries/gameGroupQueries";
import { Button, ConfirmDialog, useShowToast } from "../common";

type DeleteGroupButtonProps = {
  type: GameGroupType;
  groupId: string;
  name: string;
  /** Must reset the form, so that leaving does not ask about its unsaved edits. */
  onDeleted: () => void;
};

/** Deletes a season or a league after a confirmation, and then leaves its form. */
export function DeleteGroupButton({ type, groupId, name, onDeleted }: DeleteGroupButtonProps) {
  const { t } = useTranslation(["seasons", "common"]);
  const navigation = useNavigation();
  const showToast = useShowToast();
  const deleteGroup = useDeleteGroup(type);
  const results = useGroupResults().data?.[groupId];
  const [step, setStep] = useState<"idle" | "confirming" | "deleted">("idle");

  // Leaving from an effect lets the dialog close and the form release the screen first.
  useEffect(() => {
    if (step === "deleted") navigation.goBack();
  }, [step, navigation]);

  function handleDeleted(): void {
    onDeleted();
    showToast(t(`${type}.deleted`));
    setStep("deleted");
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t(`${type}.delete`)}
        onPress={() => setStep("confirming")}
        className="mt-5"
      />
      <ConfirmDialog
        isVisible={step === "confirming"}
        isDestructive
        title={t("deleteTitle", { name })}
        message={
          results ? t(`${type}.gamesKept`, { count: countGames(results) }) : t("allGamesKept")
        }
        confirmLabel={t("common:actions.delete")}
        isLoading={deleteGroup.isPending}
        onCancel={() => setStep("idle")}
        onConfirm={() => deleteGroup.mutate(groupId, { onSuccess: handleDeleted })}
      />
    </>
  );
}
