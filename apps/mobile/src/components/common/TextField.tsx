import { useTranslation } from "@shotstone/i18n";
import type { Ref } from "react";
import { type TextInput, type TextInputProps, View } from "react-native";

import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";
import { Text } from "./Text";
import { ThemedTextInput } from "./ThemedTextInput";

/** The fraction of `lengthLimit` from which the remaining count is shown. */
const COUNTER_THRESHOLD = 0.75;

function LengthCounter({ length, lengthLimit }: { length: number; lengthLimit: number }) {
  const { t } = useTranslation();
  const isOverLimit = length > lengthLimit;

  if (length < lengthLimit * COUNTER_THRESHOLD) return null;
  return (
    <Text variant="caption" color={isOverLimit ? "danger" : "textSecondary"} className="px-1">
      {t(isOverLimit ? "form.excess" : "form.remaining", { count: Math.abs(lengthLimit - length) })}
    </Text>
  );
}

type TextFieldProps = Omit<TextInputProps, "maxLength" | "style" | "className"> & {
  label: string;
  value: string;
  error?: string;
  /** Drives the counter only. The form's schema rejects longer text, so a paste is never cut. */
  lengthLimit?: number;
  ref?: Ref<TextInput>;
};

export function TextField({ label, error, lengthLimit, ...inputProps }: TextFieldProps) {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between">
        <FieldLabel label={label} />
        {lengthLimit !== undefined && (
          <LengthCounter length={inputProps.value.trim().length} lengthLimit={lengthLimit} />
        )}
      </View>
      <ThemedTextInput
        aria-label={label}
        accessibilityHint={error}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        {...inputProps}
        className={`rounded-button border bg-surface px-4 py-3 ${inputProps.multiline ? "max-h-56 min-h-28" : "min-h-12"} ${error ? "border-danger" : "border-border focus:border-text"}`}
      />
      <FieldError error={error} />
    </View>
  );
}
