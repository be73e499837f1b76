import { MAX_TEXT_LENGTH } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useController } from "react-hook-form";

import type { GameGroupType } from "../../queries/gameGroupQueries";
import { TextField } from "../common";

/** The `name` field of the enclosing `FormProvider`. */
export function GroupNameField({ type }: { type: GameGroupType }) {
  const { t } = useTranslation(["seasons", "details"]);
  const { field, fieldState } = useController<{ name: string }>({ name: "name" });
  const errorMessage = field.value.trim()
    ? t("details:tooLong", { limit: MAX_TEXT_LENGTH })
    : t(`${type}.nameRequired`);

  return (
    <TextField
      ref={field.ref}
      label={t("name")}
      placeholder={t(`${type}.namePlaceholder`)}
      value={field.value}
      error={fieldState.error && errorMessage}
      lengthLimit={MAX_TEXT_LENGTH}
      autoCapitalize="words"
      enterKeyHint="done"
      onChangeText={field.onChange}
    />
  );
}
