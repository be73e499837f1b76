import { useTranslation } from "@shotstone/i18n";
import type { UseMutationResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { Keyboard } from "react-native";

import type { GameGroupType } from "../../queries/gameGroupQueries";
import { Button, Sheet, Text, useExclusiveAction } from "../common";

export type NewGroupCallbacks = { onCreated: (groupId: string) => void; onClose: () => void };

type NewGroupSheetProps<Input extends FieldValues> = NewGroupCallbacks & {
  type: GameGroupType;
  form: UseFormReturn<Input>;
  saveGroup: UseMutationResult<string, Error, Input>;
  children: ReactNode;
};

/** Open while mounted. It stays open with its values if the save fails. */
export function NewGroupSheet<Input extends FieldValues>({
  type,
  form,
  saveGroup,
  onCreated,
  onClose,
  children,
}: NewGroupSheetProps<Input>) {
  const { t } = useTranslation(["seasons", "common"]);
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const createGroup = useExclusiveAction(async (input: Input) => {
    // The keyboard would cover the message of a failed save.
    Keyboard.dismiss();
    onCreated(await saveGroup.mutateAsync(input));
    onClose();
  });

  // The question replaces the sheet's content, because iOS cannot dismiss two stacked modals at once.
  if (isConfirmingClose) {
    const keepEditing = (): void => setIsConfirmingClose(false);
    return (
      <Sheet isVisible title={t("common:form.discardTitle")} onClose={keepEditing}>
        <Text color="textSecondary" className="px-1 pb-1">
          {t("common:form.discardMessage")}
        </Text>
        <Button variant="danger" label={t("common:form.discard")} onPress={onClose} />
        <Button variant="secondary" label={t("common:form.keepEditing")} onPress={keepEditing} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible
      title={t(`${type}.new`)}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      {children}
      <Button
        label={t(`${type}.create`)}
        isLoading={saveGroup.isPending}
        onPress={form.handleSubmit(createGroup)}
      />
    </Sheet>
  );
}
