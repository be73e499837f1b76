import { Text } from "./Text";

export function FieldLabel({ label }: { label: string }) {
  return (
    <Text variant="secondary" weight="medium" className="px-1">
      {label}
    </Text>
  );
}
