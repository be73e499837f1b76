import { Icon, Text } from "@shotstone/mobile/src/components/common";
import Watch from "lucide-react-native/icons/watch";
import { Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Sits in the margin above the screen's title, where no screen has content. */
export function DevPanelButton({ onPress }: { onPress: () => void }) {
  const { top } = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      aria-label="Open dev panel"
      testID="dev-panel-button"
      hitSlop={14}
      onPress={onPress}
      className="absolute left-1/2 -ml-10 h-[18px] w-20 flex-row items-center justify-center gap-1 rounded-b-lg bg-border active:opacity-60"
      style={{ top }}
    >
      <Icon icon={Watch} size={11} color="text" />
      <Text variant="caption" size={10} weight="semibold" color="text" allowFontScaling={false}>
        Dev panel
      </Text>
    </Pressable>
  );
}
