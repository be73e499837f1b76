import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ThemeScope } from "../../theme";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { FadeIn } from "./FadeIn";
import { useBlockTouchesOnUnmount } from "./TapThroughGuard";
import { Toast } from "./Toast";

type OverlayProps = {
  label: string;
  placement: "bottom" | "center";
  maxWidth: number;
  onClose: () => void;
  children: ReactNode;
};

/**
 * The modal behind sheets and dialogs. Its content animates instead of the native modal, because
 * iOS drops a presentation that starts while another modal is still animating out.
 */
export function Overlay({ label, placement, maxWidth, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isCentered = placement === "center";
  useBlockTouchesOnUnmount();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope className="flex-1" onAccessibilityEscape={onClose}>
          <DoubleTapGuard className="flex-1">
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
              <View
                className={`flex-1 items-center ${isCentered ? "justify-center px-5 pb-6" : "justify-end"}`}
                style={{ paddingTop: insets.top + 24 }}
              >
                <FadeIn style={StyleSheet.absoluteFill}>
                  <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={onClose}
                    className="flex-1 bg-black/60"
                  />
                </FadeIn>
                <FadeIn
                  offsetY={isCentered ? 12 : 120}
                  style={{ width: "100%", maxWidth, flexShrink: 1 }}
                >
                  {children}
                </FadeIn>
              </View>
            </KeyboardAvoidingView>
          </DoubleTapGuard>
          <Toast isErrorOnly />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
