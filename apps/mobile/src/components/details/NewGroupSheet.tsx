import { useTranslation } from "@shotstone/i18n";
import type { UseMutationResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import type { GameGroupType } from "../../queries/gameGroupQueries";
import { Button, DiscardChangesDialog, Sheet, useExclusiveAction } from "../common";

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
    onCreated(await saveGroup.mutateAsync(input));
    onClose();
  });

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
      <DiscardChangesDialog
        isVisible={isConfirmingClose}
        onKeepEditing={() => setIsConfirmingClose(false)}
        onDiscard={onClose}
      />
    </Sheet>
  );
}
