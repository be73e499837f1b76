import { useTranslation } from "@shotstone/i18n";
import { ScrollView, View } from "react-native";

import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** True while the confirmed action runs, when it can be neither repeated nor cancelled. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  function handleCancel(): void {
    if (!isLoading) onCancel();
  }

  if (!isVisible) return null;
  return (
    <Overlay label={title} placement="center" maxWidth={380} onClose={handleCancel}>
      <View className="shrink overflow-hidden rounded-scoreboard border border-border bg-surface">
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 p-5"
        >
          <View className="gap-2 pb-3">
            <Text role="heading" variant="heading" size={20}>
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              label={cancelLabel ?? t("actions.cancel")}
              onPress={handleCancel}
              className="min-w-[45%] grow"
            />
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
              className="min-w-[45%] grow"
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
