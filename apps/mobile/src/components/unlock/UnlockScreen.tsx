import { useTranslation } from "@shotstone/i18n";
import ChartLine from "lucide-react-native/icons/chart-line";
import Radio from "lucide-react-native/icons/radio";
import Share from "lucide-react-native/icons/share";
import Target from "lucide-react-native/icons/target";
import { View } from "react-native";

import { FeatureRow } from "../common";
import { SyncControls } from "../settings/SyncControls";
import { IntroLayout } from "../welcome/IntroLayout";
import { UnlockActions } from "./UnlockActions";
import { UnlockHero } from "./UnlockHero";
import { useUnlock } from "./useUnlock";

const FEATURES = [
  { name: "live", icon: Radio },
  { name: "recap", icon: ChartLine },
  { name: "card", icon: Target },
  { name: "share", icon: Share },
] as const;

export function UnlockScreen() {
  const { t } = useTranslation("unlock");
  // The state is held here because rotating a tablet remounts the content of IntroLayout.
  const unlock = useUnlock();

  return (
    <IntroLayout hero={<UnlockHero />} actions={<UnlockActions unlock={unlock} />}>
      <View className="grow justify-center gap-4 px-1 py-1">
        {FEATURES.map(({ name, icon }) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`features.${name}.title`)}
            description={t(`features.${name}.description`)}
          />
        ))}
      </View>
      <SyncControls />
    </IntroLayout>
  );
}
