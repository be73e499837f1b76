import { getLocalDate } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { Platform, View } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { IconButton } from "./IconButton";
import { PickerField } from "./PickerField";

/** Dates are `YYYY-MM-DD`. */
type DateFieldProps = {
  label: string;
  value: string | null;
  maximumDate?: string;
  error?: string;
  onChange: (date: string) => void;
  /** Adds a clear button, for a date that is optional. */
  onClear?: () => void;
};

export function DateField({ label, value, maximumDate, error, onChange, onClear }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { DatePicker, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const pickerDate = value ?? getLocalDate(clock.getTime());

  function togglePicker(): void {
    // The iOS calendar reports no change for the date it opens on, so that date must be the value.
    // Android's dialog does report it, and cancelling there must leave the field empty.
    if (value === null && Platform.OS !== "android") onChange(pickerDate);
    setIsOpen(!isOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    onClear?.();
  }

  const clearButton = onClear && value !== null && (
    <IconButton
      icon={X}
      label={t("form.clear", { label })}
      color="textSecondary"
      onPress={clearDate}
    />
  );

  return (
    <View className="gap-1.5">
      <PickerField
        label={label}
        valueLabel={value && formatLongDate(value)}
        placeholder={t("form.noDate")}
        icon={Calendar}
        isOpen={isOpen}
        error={error}
        trailing={clearButton}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          label={label}
          date={pickerDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
