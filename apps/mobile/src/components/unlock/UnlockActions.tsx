import { useTranslation } from "@shotstone/i18n";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Banner, Button } from "../common";
import type { Unlock, UnlockNotice } from "./useUnlock";

const NOTICE_STYLES = {
  pending: { icon: Clock, tone: "warning" },
  cancelled: { icon: Info, tone: "neutral" },
  notFound: { icon: Info, tone: "neutral" },
  priceFailed: { icon: TriangleAlert, tone: "warning" },
  purchaseFailed: { icon: TriangleAlert, tone: "danger" },
  restoreFailed: { icon: TriangleAlert, tone: "danger" },
} as const satisfies Record<UnlockNotice, object>;

export function UnlockActions({ unlock }: { unlock: Unlock }) {
  const { t } = useTranslation(["unlock", "common"]);
  const { price, isPriceLoading, reloadPrice, activeMethod, notice, requestUnlock } = unlock;

  return (
    <>
      {notice && <Banner {...NOTICE_STYLES[notice]} message={t(`notice.${notice}`)} />}
      {price === undefined ? (
        <Button
          label={isPriceLoading ? t("loadingPrice") : t("common:actions.retry")}
          isLoading={isPriceLoading}
          onPress={reloadPrice}
        />
      ) : (
        <Button
          label={activeMethod === "purchase" ? t("purchasing") : t("purchase", { price })}
          isLoading={activeMethod === "purchase"}
          isDisabled={activeMethod === "restore"}
          onPress={() => requestUnlock("purchase")}
        />
      )}
      <Button
        variant="link"
        label={t("restore")}
        isLoading={activeMethod === "restore"}
        isDisabled={activeMethod === "purchase"}
        onPress={() => requestUnlock("restore")}
      />
    </>
  );
}
