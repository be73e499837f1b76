import { useTranslation } from "@shotstone/i18n";
import Cloud from "lucide-react-native/icons/cloud";
import CloudOff from "lucide-react-native/icons/cloud-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import Hand from "lucide-react-native/icons/hand";
import Megaphone from "lucide-react-native/icons/megaphone";
import Scale from "lucide-react-native/icons/scale";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Target from "lucide-react-native/icons/target";
import Watch from "lucide-react-native/icons/watch";
import Zap from "lucide-react-native/icons/zap";

import { Card, Columns, FeatureRow, Screen, StackHeader, Text } from "../common";
import { CLOUD_NAME, PLATFORM_NAME } from "../settings/cloudProvider";
import { BrandPanel } from "../welcome/BrandPanel";
import { APP_VERSION } from "./appVersion";
import { RatingGuide } from "./RatingGuide";

const TOPIC_ICONS = {
  draws: Target,
  hits: Zap,
  call: Megaphone,
  throwThroughs: SkipForward,
  "foreground.ios": Watch,
  "foreground.android": Watch,
  gloves: Hand,
  offline: CloudOff,
  noTracking: EyeOff,
  storage: Cloud,
  sanctionedPlay: Scale,
};

function Topic({ name }: { name: keyof typeof TOPIC_ICONS }) {
  const { t } = useTranslation("about");
  return (
    <FeatureRow
      icon={TOPIC_ICONS[name]}
      title={t(`topics.${name}.title`)}
      description={t(`topics.${name}.description`, { cloud: CLOUD_NAME })}
    />
  );
}

export function AboutScreen() {
  const { t } = useTranslation("about");
  return (
    <Screen width="wide">
      <StackHeader title={t("title")} />
      <Columns
        left={
          <>
            <BrandPanel caption={t("version", { version: APP_VERSION })}>
              <Text variant="figure">{t("tagline")}</Text>
            </BrandPanel>
            <RatingGuide />
            <Card title={t("sections.logging")}>
              <Topic name="call" />
              <Topic name="draws" />
              <Topic name="hits" />
              <Topic name="throwThroughs" />
            </Card>
          </>
        }
        right={
          <>
            <Card title={t("sections.watch")}>
              <Topic name={`foreground.${PLATFORM_NAME}`} />
              <Topic name="gloves" />
              <Topic name="offline" />
              <Topic name="sanctionedPlay" />
            </Card>
            <Card title={t("sections.privacy")}>
              <Topic name="noTracking" />
              <Topic name="storage" />
            </Card>
          </>
        }
      />
    </Screen>
  );
}
