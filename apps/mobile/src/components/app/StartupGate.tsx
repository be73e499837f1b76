import type { ReactNode } from "react";

import { useIsUnlocked } from "../../queries/purchaseQueries";
import { usePreference } from "../../queries/usePreference";
import { Screen, Skeleton } from "../common";
import { UnlockScreen } from "../unlock/UnlockScreen";
import { WelcomeScreen } from "../welcome/WelcomeScreen";

/** Renders `children` once the user has seen the welcome screen and owns the unlock. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { value: hasSeenWelcome, setValue: setHasSeenWelcome } = usePreference("hasSeenWelcome");
  const isUnlocked = useIsUnlocked();

  if (hasSeenWelcome === undefined) return null;
  if (!hasSeenWelcome) return <WelcomeScreen onDone={() => setHasSeenWelcome(true)} />;
  if (isUnlocked === undefined) {
    return (
      <Screen hasTopInset>
        <Skeleton heights={[240, 160]} />
      </Screen>
    );
  }
  return isUnlocked ? children : <UnlockScreen />;
}
