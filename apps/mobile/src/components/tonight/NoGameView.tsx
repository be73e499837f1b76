import { useTranslation } from "@shotstone/i18n";
import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";

import { useDevice } from "../../device/DeviceProvider";
import { useSyncValue } from "../../device/useSyncState";
import { Button, EmptyState, Text } from "../common";
import { HouseIllustration } from "../game";
import { KeepScoreButton } from "./KeepScoreButton";

function SyncOffNotice() {
  const { t } = useTranslation("tonight");
  const { syncService } = useDevice();
  const enableSync = useMutation({ mutationFn: () => syncService.enable() });

  return (
    <View className="gap-4">
      <Text variant="secondary" className="text-center">
        {t("empty.syncOff")}
      </Text>
      <Button
        label={t("empty.enableSync")}
        isLoading={enableSync.isPending}
        onPress={enableSync.mutate}
      />
    </View>
  );
}

export function NoGameView() {
  const { t } = useTranslation("tonight");
  const isSyncEnabled = useSyncValue("enabled");

  return (
    <EmptyState
      illustration={<HouseIllustration size={isSyncEnabled ? 192 : 152} />}
      title={t("empty.title")}
      message={t("empty.message")}
    >
      {!isSyncEnabled && <SyncOffNotice />}
      <KeepScoreButton />
    </EmptyState>
  );
}
