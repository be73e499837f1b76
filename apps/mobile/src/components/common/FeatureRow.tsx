import { View } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

type FeatureRowProps = { icon: IconComponent; title: string; description: string };

/** An icon tile beside a title and a sentence. */
export function FeatureRow({ icon, title, description }: FeatureRowProps) {
  return (
    <View accessible className="flex-row gap-3.5">
      <View className="h-10 w-10 items-center justify-center rounded-tile bg-accent-tint">
        <Icon icon={icon} color="accent" />
      </View>
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
    </View>
  );
}
