import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon } from "./Icon";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export type Option<Value> = { value: Value; label: string; description?: string };

type OptionSheetProps<Value> = {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Rendered below the options. */
  children?: ReactNode;
};

export function OptionSheet<Value>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            className="active:bg-surface-secondary"
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon icon={Check} color="accent" />}
            />
          </Pressable>
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
