import { App } from "@shotstone/mobile/src/App";
import { UiProviders } from "@shotstone/mobile/src/components/app/UiProviders";
import type { AppServices } from "@shotstone/mobile/src/services/appServices";
import { systemServices } from "@shotstone/mobile/src/services/systemServices";
import { useMemo } from "react";
import { Platform, View } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { browserServices } from "./browser/browserServices";
import type { DevEnvironment } from "./environment/createDevEnvironment";
import { DevPanel } from "./panel/DevPanel";

function createDevServices({ phone, purchases }: DevEnvironment): AppServices {
  return { ...systemServices, ...(Platform.OS === "web" && browserServices), ...phone, purchases };
}

export function DevApp({ environment }: { environment: DevEnvironment }) {
  const services = useMemo(() => createDevServices(environment), [environment]);

  return (
    <KeyboardProvider>
      <UiProviders>
        <View className="flex-1 flex-row">
          <View testID="app" className="flex-1">
            <App services={services} />
          </View>
          <DevPanel environment={environment} />
        </View>
      </UiProviders>
    </KeyboardProvider>
  );
}
