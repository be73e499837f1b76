import { useTranslation } from "@shotstone/i18n";

import { Screen, Skeleton } from "../common";

export function CardScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.Card")}>
      <Skeleton heights={[240, 100, 100]} />
    </Screen>
  );
}
