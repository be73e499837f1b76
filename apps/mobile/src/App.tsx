import "../global.css";

import { StatusBar } from "expo-status-bar";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { UiProviders } from "./components/app/UiProviders";
import { RootNavigator } from "./navigation/RootNavigator";
import { useAppFonts } from "./theme";

export function App() {
  const areFontsReady = useAppFonts();

  return (
    <KeyboardProvider>
      <UiProviders>
        <StatusBar style="auto" />
        {areFontsReady && <RootNavigator />}
      </UiProviders>
    </KeyboardProvider>
  );
}
