import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedNumber } from "../../theme";
import type { IconComponent } from "./Icon";
import { ListRow } from "./ListRow";

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const offsetX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <View className={`w-[50px] items-start rounded-full p-0.5 ${isOn ? "bg-us" : "bg-text-muted"}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-[26px] w-[26px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is one switch, for touch and for the screen reader. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={`active:bg-surface-secondary ${isDisabled ? "opacity-40" : ""}`}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={<SwitchIndicator isOn={value} />}
      />
    </Pressable>
  );
}
