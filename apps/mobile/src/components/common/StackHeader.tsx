import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useLayoutEffect } from "react";
import { View } from "react-native";

type StackHeaderProps = {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** Configures the native header of the enclosing stack screen. */
export function StackHeader({ title, leading, trailing }: StackHeaderProps) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: leading ? () => leading : undefined,
      headerRight: trailing
        ? () => <View className="flex-row items-center px-1">{trailing}</View>
        : undefined,
    });
  }, [navigation, title, leading, trailing]);

  return null;
}
