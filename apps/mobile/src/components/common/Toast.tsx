import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useContext } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FadeIn } from "./FadeIn";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { CurrentToastContext } from "./ToastProvider";

/** Clears the tab bar, or a row of buttons at the bottom of a screen. */
const BOTTOM_OFFSET = 76;

/**
 * Displays the current toast. A native modal covers the root view, so the focused screen and each
 * overlay render their own instance.
 */
export function Toast({ isErrorOnly = false }: { isErrorOnly?: boolean }) {
  const toast = useContext(CurrentToastContext);
  const insets = useSafeAreaInsets();
  const isError = toast?.tone === "error";

  if (!toast || (isErrorOnly && !isError)) return null;
  return (
    <View
      className="pointer-events-none absolute right-4 left-4 items-center"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <FadeIn key={toast.message} offsetY={8} style={{ maxWidth: "100%" }}>
        <View className="max-w-md flex-row items-center gap-2.5 rounded-scoreboard bg-primary px-5 py-3">
          {isError && <Icon icon={TriangleAlert} size={18} color="onPrimary" />}
          <Text size={15} weight="medium" color="onPrimary" className="shrink">
            {toast.message}
          </Text>
        </View>
      </FadeIn>
    </View>
  );
}
