import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Platform, Pressable, View, type ViewProps } from "react-native";

import { Text } from "../components/common";
import { useThemeColors } from "../theme";

// iOS has no trait for the tab roles. VoiceOver says "tab" for the children of a tab bar.
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useThemeColors();

  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <View className="border-border border-t bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View
        {...TAB_LIST_PROPS}
        collapsable={false}
        className="w-full max-w-3xl flex-row self-center"
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          const color = isSelected ? "accent" : "textSecondary";
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={options?.title}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              className="flex-1 items-center gap-0.5 pt-2 pb-1.5 active:opacity-60"
            >
              {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
              <Text
                variant="caption"
                weight={isSelected ? "semibold" : "medium"}
                color={color}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {options?.title}
              </Text>
              <View className={`h-[3px] w-4 rounded-full ${isSelected ? "bg-us" : "bg-surface"}`} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
