import { useTranslation } from "@shotstone/i18n";

import { ErrorState, Screen } from "../common";
import { useHideSplashScreen } from "./useHideSplashScreen";

type FatalErrorScreenProps = { cause: "database" | "crash"; onRetry: () => void };

export function FatalErrorScreen({ cause, onRetry }: FatalErrorScreenProps) {
  const { t } = useTranslation();
  useHideSplashScreen(true);

  return (
    <Screen hasTopInset>
      <ErrorState
        title={t(`errors.${cause}Title`)}
        message={t(`errors.${cause}Message`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
