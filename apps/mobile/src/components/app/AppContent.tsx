import { DeviceProvider } from "../../device/DeviceProvider";
import { useOpenDevice } from "../../device/useOpenDevice";
import { RootNavigator } from "../../navigation/RootNavigator";
import { useServices } from "../../services/ServicesContext";
import { useAppFonts } from "../../theme";
import { FatalErrorScreen } from "./FatalErrorScreen";
import { StartupGate } from "./StartupGate";
import { useFailedWriteToast } from "./useFailedWriteToast";
import { useHideSplashScreen } from "./useHideSplashScreen";

export function AppContent() {
  const areFontsReady = useAppFonts();
  const { device, hasFailed, retryOpen } = useOpenDevice(useServices());
  useHideSplashScreen(areFontsReady && device !== null);
  useFailedWriteToast(device?.queryClient);

  if (!areFontsReady) return null;
  if (hasFailed) return <FatalErrorScreen cause="database" onRetry={retryOpen} />;
  if (!device) return null;
  return (
    <DeviceProvider device={device}>
      <StartupGate>
        <RootNavigator />
      </StartupGate>
    </DeviceProvider>
  );
}
