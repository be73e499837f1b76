import { useTranslation } from "@shotstone/i18n";

import { Screen, Skeleton } from "../common";

export function TonightScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.Tonight")}>
      <Skeleton heights={[240, 100, 100]} />
    </Screen>
  );
}
