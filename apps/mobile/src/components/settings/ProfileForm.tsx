import { MAX_TEXT_LENGTH, type Profile } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { Controller } from "react-hook-form";

import { FormScreen, Text, TextField } from "../common";
import { useProfileForm } from "./useProfileForm";

const FIELD_NAMES = ["displayName", "team", "club"] as const;

export function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation(["settings", "details"]);
  const { form, saveProfile } = useProfileForm(profile);

  return (
    <FormScreen title={t("profile.title")} form={form} onSubmit={saveProfile}>
      {FIELD_NAMES.map((fieldName) => (
        <Controller
          key={fieldName}
          name={fieldName}
          control={form.control}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t(`profile.fields.${fieldName}`)}
              value={String(field.value ?? "")}
              onChangeText={(text) => field.onChange(text || null)}
              error={fieldState.error && t("details:tooLong", { limit: MAX_TEXT_LENGTH })}
              lengthLimit={MAX_TEXT_LENGTH}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
            />
          )}
        />
      ))}
      <Text variant="secondary" className="px-1">
        {t("profile.explanation")}
      </Text>
    </FormScreen>
  );
}
