import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

export const DOUBLE_TAP_TIMEOUT_MS = 300;

type DoubleTapGuardProps = {
  /** Identifies the current controls. A new value restarts the timeout. */
  contentKey?: string;
  /** Ignores touches for as long as it is true. */
  isBusy?: boolean;
  className?: string;
  children: ReactNode;
};

/**
 * Ignores touches briefly after it mounts and after `contentKey` changes, so that the second tap
 * of a double tap cannot press a control that has just appeared under the finger.
 */
export function DoubleTapGuard({
  contentKey = "",
  isBusy = false,
  className = "",
  children,
}: DoubleTapGuardProps) {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);
  const touchClassName = enabledKey === contentKey && !isBusy ? "" : "pointer-events-none";

  useEffect(() => {
    const timeout = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => {
      clearTimeout(timeout);
      // contentKey can return to enabledKey within the timeout, as it does around a quick save.
      setEnabledKey(null);
    };
  }, [contentKey]);

  // A collapsable view is flattened whenever it accepts touches, which reattaches its native children.
  return (
    <View collapsable={false} className={`${touchClassName} ${className}`}>
      {children}
    </View>
  );
}
