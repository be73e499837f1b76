import { useTranslation } from "@shotstone/i18n";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { TABLET_MIN_WIDTH } from "../../theme";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

type SheetProps = { isVisible: boolean; title: string; onClose: () => void; children: ReactNode };

/** A bottom sheet on a phone and a centred one on a tablet. Its content scrolls. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A modal covers the whole window, whichever pane opened it.
  const isCentered = useSafeAreaFrame().width >= TABLET_MIN_WIDTH;

  if (!isVisible) return null;
  return (
    <Overlay
      label={title}
      placement={isCentered ? "center" : "bottom"}
      maxWidth={520}
      onClose={onClose}
    >
      <View
        className={`shrink overflow-hidden border-border bg-background ${isCentered ? "rounded-scoreboard border" : "rounded-t-scoreboard border-t"}`}
      >
        <View className="flex-row items-center gap-2 pt-3 pr-2 pb-2 pl-5">
          <Text role="heading" variant="heading" size={20} className="flex-1">
            {title}
          </Text>
          <IconButton icon={X} label={t("actions.close")} color="textSecondary" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View
            className="gap-3 px-4"
            style={{ paddingBottom: 16 + (isCentered ? 0 : insets.bottom) }}
          >
            {children}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
