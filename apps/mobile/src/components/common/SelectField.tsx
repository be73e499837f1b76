import { type ReactNode, useState } from "react";

import type { IconComponent } from "./Icon";
import { type Option, OptionSheet } from "./OptionSheet";
import { PickerField } from "./PickerField";

type SelectFieldProps<Value> = {
  label: string;
  icon: IconComponent;
  options: Option<Value>[];
  /** The label of the option whose value is null. */
  noneLabel: string;
  value: Value | null;
  /** A control after the field, inside its border. */
  trailing?: ReactNode;
  onChange: (value: Value | null) => void;
};

/** An optional form field that opens a sheet of options. */
export function SelectField<Value>({
  label,
  icon,
  options,
  noneLabel,
  value,
  trailing,
  onChange,
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        label={label}
        valueLabel={selectedOption?.label ?? null}
        placeholder={noneLabel}
        icon={icon}
        isOpen={isOpen}
        trailing={trailing}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={[{ value: null, label: noneLabel }, ...options]}
        value={selectedOption?.value ?? null}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
