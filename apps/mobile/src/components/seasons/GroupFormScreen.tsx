import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import { type ReactNode, useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import type { GameGroupType } from "../../queries/gameGroupQueries";
import { FormScreen } from "../common";
import { DeleteGroupButton } from "./DeleteGroupButton";

type GroupFormScreenProps<Input extends FieldValues> = {
  type: GameGroupType;
  /** `id` is null for a new season or league. */
  group: { id: string | null; name: string };
  form: UseFormReturn<Input>;
  onSubmit: (input: Input) => Promise<unknown>;
  children: ReactNode;
};

export function GroupFormScreen<Input extends FieldValues>({
  type,
  group: { id, name },
  form,
  onSubmit,
  children,
}: GroupFormScreenProps<Input>) {
  const { t } = useTranslation("seasons");
  const navigation = useNavigation();
  const [isDeleted, setIsDeleted] = useState(false);

  // This runs after FormScreen has seen the reset, so it does not ask about discarding edits.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  function handleDeleted(): void {
    form.reset();
    setIsDeleted(true);
  }

  return (
    <FormScreen
      title={t(id === null ? `${type}.newTitle` : `${type}.editTitle`)}
      form={form}
      onSubmit={onSubmit}
    >
      {children}
      {id !== null && (
        <DeleteGroupButton type={type} groupId={id} name={name} onDeleted={handleDeleted} />
      )}
    </FormScreen>
  );
}
