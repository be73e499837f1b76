import { useTranslation } from "@shotstone/i18n";
import type { ReactNode } from "react";
import { Keyboard, Pressable, View } from "react-native";

import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

type PickerFieldProps = {
  label: string;
  /** Null shows `placeholder`. */
  valueLabel: string | null;
  placeholder: string;
  icon: IconComponent;
  isOpen: boolean;
  error?: string;
  /** A control after the field, inside its border. */
  trailing?: ReactNode;
  onPress: () => void;
};

/** A form field whose value is chosen in a picker instead of typed. The caller renders the picker. */
export function PickerField({
  label,
  valueLabel,
  placeholder,
  icon,
  isOpen,
  error,
  trailing,
  onPress,
}: PickerFieldProps) {
  const { t } = useTranslation();
  const borderClassName = isOpen ? "border-text" : "border-border";

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <View
        className={`flex-row items-center rounded-button border bg-surface ${error ? "border-danger" : borderClassName}`}
      >
        <Pressable
          role="button"
          aria-label={t("labelledValue", { label, value: valueLabel ?? placeholder })}
          aria-expanded={isOpen}
          accessibilityHint={error}
          onPress={handlePress}
          className="min-h-[46px] flex-1 flex-row items-center gap-2.5 px-4 py-2.5 active:opacity-60"
        >
          <Icon icon={icon} size={18} />
          <Text color={valueLabel === null ? "textSecondary" : "text"} className="flex-1">
            {valueLabel ?? placeholder}
          </Text>
        </Pressable>
        {trailing}
      </View>
      <FieldError error={error} />
    </View>
  );
}
