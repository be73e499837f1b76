import { IconButton, Screen, Sheet } from "@shotstone/mobile/src/components/common";
import { useIsTablet } from "@shotstone/mobile/src/theme";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

const TITLE = "Dev panel";

/** Beside the app in a wide window, and a sheet over it on a phone. */
export function DevPanelFrame({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const isWide = useIsTablet();

  if (!isWide) {
    return (
      <Sheet isVisible title={TITLE} onClose={onClose}>
        {children}
      </Sheet>
    );
  }
  return (
    <View role="complementary" aria-label={TITLE} className="w-[360px] border-border border-l">
      <Screen title={TITLE} trailing={<IconButton icon={X} label="Close" onPress={onClose} />}>
        {children}
      </Screen>
    </View>
  );
}
