import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { LayoutFrame, ThemeScope } from "../../theme";
import { TapThroughGuard, ToastProvider } from "../common";
import { LocaleProvider } from "./LocaleProvider";

/** The contexts that the common components read. It fills its parent and needs no stored data. */
export function UiProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LocaleProvider>
          <ThemeScope className="flex-1 bg-background">
            <LayoutFrame>
              <ToastProvider>
                <TapThroughGuard>{children}</TapThroughGuard>
              </ToastProvider>
            </LayoutFrame>
          </ThemeScope>
        </LocaleProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
