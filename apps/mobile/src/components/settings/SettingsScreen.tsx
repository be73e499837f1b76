import { useTranslation } from "@shotstone/i18n";

import { Screen, Skeleton } from "../common";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.Settings")}>
      <Skeleton heights={[240, 100, 100]} />
    </Screen>
  );
}
