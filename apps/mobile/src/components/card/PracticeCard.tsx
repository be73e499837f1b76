import type { PracticeFocus } from "@shotstone/domain";
import { useFormatters, useTranslation } from "@shotstone/i18n";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { View } from "react-native";

import { Card, Icon, Text } from "../common";

export function PracticeCard({ focus }: { focus: PracticeFocus }) {
  const { t } = useTranslation(["card", "game"]);
  const { formatPercent } = useFormatters();

  return (
    <Card className="flex-row items-center">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-accent-tint">
        <Icon icon={Lightbulb} color="accent" />
      </View>
      <View className="flex-1">
        <Text role="heading" weight="semibold">
          {t(`practice.${focus.shotType}`)}
        </Text>
        <Text variant="secondary">
          {t("practice.comparison", {
            percent: formatPercent(focus.shooting.percent),
            shots: t("game:shotCount", { count: focus.shooting.shotCount }),
            otherPercent: formatPercent(focus.otherShooting.percent),
          })}
        </Text>
      </View>
    </Card>
  );
}
