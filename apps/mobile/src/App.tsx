import "../global.css";

import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AppContent } from "./components/app/AppContent";
import { FatalErrorScreen } from "./components/app/FatalErrorScreen";
import { UiProviders } from "./components/app/UiProviders";
import type { AppServices } from "./services/appServices";
import { ServicesContext } from "./services/ServicesContext";

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <KeyboardProvider>
        <UiProviders>
          <StatusBar style="auto" />
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <FatalErrorScreen cause="crash" onRetry={resetErrorBoundary} />
            )}
          >
            <AppContent />
          </ErrorBoundary>
        </UiProviders>
      </KeyboardProvider>
    </ServicesContext>
  );
}
