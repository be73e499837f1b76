import { useTranslation } from "@shotstone/i18n";

import { Screen, Skeleton } from "../common";

export function GamesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.Games")}>
      <Skeleton heights={[240, 100, 100]} />
    </Screen>
  );
}
