import { ListRow, type Option, OptionSheet } from "@shotstone/mobile/src/components/common";
import { useState } from "react";

type OptionRowProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function OptionRow<Value>(props: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);

  return (
    <>
      <ListRow title={props.title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
