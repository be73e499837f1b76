import { useState } from "react";
import type { RefreshControlProps } from "react-native";

import { useThemeColors } from "../../theme";

/** Returns the props of a themed `RefreshControl` that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): RefreshControlProps {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: refreshContent,
    tintColor: colors.textSecondary,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
