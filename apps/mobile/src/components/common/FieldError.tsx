import { Text } from "./Text";

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" className="px-1">
      {error}
    </Text>
  );
}
