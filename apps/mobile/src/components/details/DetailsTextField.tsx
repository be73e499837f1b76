import { type GameDetails, MAX_NOTES_LENGTH, MAX_TEXT_LENGTH } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useController, useFormContext } from "react-hook-form";
import type { TextInputProps } from "react-native";

import { TextField } from "../common";

export type TextFieldName = "opponent" | "event" | "club" | "sheet" | "team" | "notes";

type DetailsTextFieldProps = {
  name: TextFieldName;
  /** The field that the keyboard's return key moves to. */
  nextField?: TextFieldName;
};

export function DetailsTextField({ name, nextField }: DetailsTextFieldProps) {
  const { t } = useTranslation("details");
  const { control, setFocus } = useFormContext<GameDetails>();
  const { field, fieldState } = useController({ control, name });
  const lengthLimit = name === "notes" ? MAX_NOTES_LENGTH : MAX_TEXT_LENGTH;

  function getKeyboardProps(): TextInputProps {
    if (name === "notes") return { multiline: true };
    return {
      autoCapitalize: "words",
      autoCorrect: false,
      enterKeyHint: nextField ? "next" : "done",
      submitBehavior: nextField ? "submit" : "blurAndSubmit",
      onSubmitEditing: nextField && (() => setFocus(nextField)),
    };
  }

  return (
    <TextField
      {...getKeyboardProps()}
      ref={field.ref}
      label={t(`fields.${name}`)}
      placeholder={t(`placeholders.${name}`)}
      value={field.value ?? ""}
      error={fieldState.error && t("tooLong", { limit: lengthLimit })}
      lengthLimit={lengthLimit}
      onChangeText={(text) => field.onChange(text || null)}
    />
  );
}
