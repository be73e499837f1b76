import { useNavigation } from "@react-navigation/native";
import { countGames } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Trash from "lucide-react-native/icons/trash-2";
import { useEffect, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import {
  type GameGroupType,
  useDeleteGroup,
  useGroupResults,
} from "../../queries/gameGroupQueries";
import { Button, ConfirmDialog, useShowToast } from "../common";

type DeleteGroupButtonProps<Input extends FieldValues> = {
  type: GameGroupType;
  groupId: string;
  name: string;
  form: UseFormReturn<Input>;
};

/** Deletes a season or a league after a confirmation, and then leaves its form. */
export function DeleteGroupButton<Input extends FieldValues>({
  type,
  groupId,
  name,
  form,
}: DeleteGroupButtonProps<Input>) {
  const { t } = useTranslation(["seasons", "common"]);
  const navigation = useNavigation();
  const showToast = useShowToast();
  const deleteGroup = useDeleteGroup(type);
  const results = useGroupResults().data?.[groupId];
  const [step, setStep] = useState<"idle" | "confirming" | "deleted">("idle");
  const { isDirty } = useFormState({ control: form.control });

  // Until its reset has rendered, the form would ask about discarding its edits.
  useEffect(() => {
    if (step === "deleted" && !isDirty) navigation.goBack();
  }, [step, isDirty, navigation]);

  function handleDeleted(): void {
    form.reset();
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
