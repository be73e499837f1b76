import { createI18n, I18nextProvider } from "@shotstone/i18n";
import { ListGroup, SwitchRow, ToastProvider } from "@shotstone/mobile/src/components/common";
import { useState } from "react";

import type { DevEnvironment } from "../environment/createDevEnvironment";
import { OfflineSwitch } from "../panel/OfflineSwitch";
import { CrownControl } from "./CrownControl";
import { WatchCase } from "./parts/WatchCase";
import { WatchToast } from "./parts/WatchToast";
import { WatchDisplay } from "./WatchDisplay";

// The simulator's own strings are English, so those it shares with the phone are too.
const englishI18n = createI18n("en-CA");

/** The watch app on the phone's scoring hooks. Render it under the watch's `DeviceProvider`. */
export function WatchSimulator({ environment }: { environment: DevEnvironment }) {
  const [isFaceVisible, setIsFaceVisible] = useState(false);

  return (
    <>
      <I18nextProvider i18n={englishI18n}>
        <ToastProvider>
          <WatchCase>
            <WatchDisplay
              storage={environment.watch.keyValueStorage}
              isFaceVisible={isFaceVisible}
              onOpenApp={() => setIsFaceVisible(false)}
            />
            <WatchToast />
          </WatchCase>
        </ToastProvider>
      </I18nextProvider>
      <ListGroup>
        <CrownControl />
        <SwitchRow title="Watch face" value={isFaceVisible} onChange={setIsFaceVisible} />
        <OfflineSwitch title="Airplane mode" cloud={environment.cloud} deviceName="watch" />
      </ListGroup>
    </>
  );
}
