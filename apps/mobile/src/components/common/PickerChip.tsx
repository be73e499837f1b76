import { useTranslation } from "@shotstone/i18n";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";

import { Chip } from "./Chip";
import { type Option, OptionSheet } from "./OptionSheet";

type PickerChipProps<Value> = {
  /** The sheet's title, and the start of the chip's spoken label. */
  label: string;
  /** The chip's text while `value` is null. Defaults to `label`. */
  placeholder?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A chip that opens a sheet of options. It is filled while `value` is not null. */
export function PickerChip<Value>({
  label,
  placeholder = label,
  options,
  value,
  onChange,
}: PickerChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? placeholder;

  return (
    <>
      <Chip
        label={value === null ? placeholder : valueLabel}
        accessibilityLabel={t("labelledValue", { label, value: valueLabel })}
        isActive={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
