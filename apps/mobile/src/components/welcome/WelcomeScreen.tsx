import { useTranslation } from "@shotstone/i18n";
import Cloud from "lucide-react-native/icons/cloud";
import Smartphone from "lucide-react-native/icons/smartphone";
import Watch from "lucide-react-native/icons/watch";
import { View } from "react-native";

import { Button, FeatureRow, Text } from "../common";
import { CLOUD_NAME } from "../settings/cloudProvider";
import { BrandPanel } from "./BrandPanel";
import { IntroLayout } from "./IntroLayout";
import { useSyncChoice } from "./useSyncChoice";
import { WelcomeIllustration } from "./WelcomeIllustration";

export function WelcomeScreen({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation("welcome");
  const { choice, submitChoice } = useSyncChoice(onDone);

  return (
    <IntroLayout
      hero={
        <BrandPanel caption={t("subtitle")}>
          <WelcomeIllustration />
        </BrandPanel>
      }
      actions={
        <>
          <Text variant="secondary" className="px-1 text-center">
            {t("syncQuestion", { cloud: CLOUD_NAME })}
          </Text>
          <Button
            icon={Cloud}
            label={t("enableSync")}
            isLoading={choice === "enable"}
            onPress={() => submitChoice("enable")}
          />
          <Button variant="link" label={t("skipSync")} onPress={() => submitChoice("skip")} />
        </>
      }
    >
      <View className="grow justify-center gap-5 px-1">
        <Text role="heading" variant="title">
          {t("title")}
        </Text>
        <FeatureRow icon={Watch} title={t("watch.title")} description={t("watch.description")} />
        <FeatureRow
          icon={Smartphone}
          title={t("phone.title")}
          description={t("phone.description")}
        />
      </View>
    </IntroLayout>
  );
}
