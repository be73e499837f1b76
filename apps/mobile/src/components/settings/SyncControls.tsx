import { useTranslation } from "@shotstone/i18n";
import type { SyncCause } from "@shotstone/sync";
import Clock from "lucide-react-native/icons/clock";
import Cloud from "lucide-react-native/icons/cloud";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { useDevice } from "../../device/DeviceProvider";
import { useSyncState } from "../../device/useSyncState";
import { Banner, ListGroup, ListRow, SwitchRow, Text } from "../common";
import { CLOUD_NAME, PLATFORM_NAME } from "./cloudProvider";
import { SyncStatusRow } from "./SyncStatusRow";

function NextStep({ cause }: { cause: SyncCause }) {
  const { t } = useTranslation(["settings", "game"]);
  const message =
    cause === "noAccount"
      ? t("game:sync.noAccount")
      : t(`sync.nextStep.${cause}`, { cloud: CLOUD_NAME });

  return (
    <View className="gap-2 px-3 pb-3">
      <Banner message={message} />
      {cause === "noAccount" && (
        <Text variant="secondary" className="px-1">
          {t(`sync.signIn.${PLATFORM_NAME}`)}
        </Text>
      )}
    </View>
  );
}

/** The sync switch, the status with its next step, and the counts of what has not synced. */
export function SyncControls() {
  const { t } = useTranslation("settings");
  const { syncService } = useDevice();
  const state = useSyncState();
  const countRows = [
    { name: "pending", icon: Clock, count: state.pendingCount - state.refusedCount },
    { name: "refused", icon: TriangleAlert, count: state.refusedCount },
    { name: "rejected", icon: TriangleAlert, count: state.rejectedCount },
  ] as const;

  return (
    <View className="gap-2">
      <ListGroup>
        <SwitchRow
          icon={Cloud}
          title={t("sync.switch")}
          value={state.enabled}
          onChange={(isEnabled) => (isEnabled ? syncService.enable() : syncService.disable())}
        />
        <View>
          <SyncStatusRow state={state} onSyncNow={syncService.syncNow} />
          {state.cause && <NextStep cause={state.cause} />}
        </View>
        {countRows
          .filter(({ count }) => state.enabled && count > 0)
          .map(({ name, icon, count }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`sync.${name}.title`, { count, cloud: CLOUD_NAME })}
              subtitle={t(`sync.${name}.description`)}
            />
          ))}
      </ListGroup>
      <Text variant="secondary" size={13} className="px-1">
        {t("sync.explanation", { cloud: CLOUD_NAME })}
      </Text>
    </View>
  );
}
