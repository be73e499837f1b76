import { Icon, type IconComponent, Text } from "@shotstone/mobile/src/components/common";
import { Pressable, View } from "react-native";

type WatchRowProps = {
  title: string;
  value?: string;
  detail?: string;
  icon?: IconComponent;
  isHeading?: boolean;
  onPress?: () => void;
};

export function WatchRow({ title, value, detail, icon, isHeading, onPress }: WatchRowProps) {
  const content = (
    <View className="min-h-14 justify-center rounded-[18px] bg-surface-secondary px-3.5 py-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text size={17} weight={isHeading ? "bold" : "medium"}>
          {title}
        </Text>
        {value !== undefined && (
          <Text size={17} weight="medium" color="accent" numberOfLines={1} className="shrink">
            {value}
          </Text>
        )}
        {icon && <Icon icon={icon} color="accent" />}
      </View>
      {detail !== undefined && (
        <Text variant="caption" size={13}>
          {detail}
        </Text>
      )}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      {content}
    </Pressable>
  );
}
