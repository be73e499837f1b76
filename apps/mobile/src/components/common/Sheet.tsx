import { useTranslation } from "@shotstone/i18n";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TABLET_MIN_WIDTH } from "../../theme";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { useDragToDismiss } from "./useDragToDismiss";

type OpenSheetProps = { title: string; onClose: () => void; children: ReactNode };

function OpenSheet({ title, onClose, children }: OpenSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A modal covers the whole window, whichever pane opened it.
  const isCentered = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  const { gesture, offsetY } = useDragToDismiss(onClose);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <Overlay
      label={title}
      placement={isCentered ? "center" : "bottom"}
      maxWidth={520}
      onClose={onClose}
    >
      <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
        <View
          className={`shrink overflow-hidden border-border bg-background ${isCentered ? "rounded-scoreboard border" : "rounded-t-scoreboard border-t"}`}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false} className={isCentered ? "pt-3" : "pt-2"}>
              {!isCentered && (
                <View className="h-[5px] w-9 self-center rounded-full bg-text opacity-25" />
              )}
              <View className="flex-row items-center gap-2 pr-2 pb-2 pl-5">
                <Text role="heading" variant="heading" size={20} className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label={t("actions.close")}
                  color="textSecondary"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View
              className="gap-3 px-4"
              style={{ paddingBottom: 16 + (isCentered ? 0 : insets.bottom) }}
            >
              {children}
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </Overlay>
  );
}

/**
 * A bottom sheet on a phone and a centred one on a tablet. Its content scrolls, and dragging its
 * header down calls `onClose`.
 */
export function Sheet({ isVisible, ...props }: OpenSheetProps & { isVisible: boolean }) {
  return isVisible ? <OpenSheet {...props} /> : null;
}
