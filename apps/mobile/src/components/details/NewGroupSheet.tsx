import { useTranslation } from "@shotstone/i18n";
import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import type { GameGroupType } from "../../queries/gameGroupQueries";
import { Button, Sheet } from "../common";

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
  const { t } = useTranslation("seasons");

  function handleSaved(groupId: string): void {
    onCreated(groupId);
    onClose();
  }

  return (
    <Sheet isVisible title={t(`${type}.new`)} onClose={onClose}>
      {children}
      <Button
        label={t(`${type}.create`)}
        isLoading={form.formState.isSubmitting || saveGroup.isPending}
        onPress={form.handleSubmit((input) => saveGroup.mutate(input, { onSuccess: handleSaved }))}
      />
    </Sheet>
  );
}
