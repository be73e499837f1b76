import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export function FieldError({ error }: { error?: string }) {
  useAnnouncement(error);

  if (!error) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" className="px-1">
      {error}
    </Text>
  );
}
