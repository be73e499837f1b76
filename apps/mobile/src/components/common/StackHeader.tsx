import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useLayoutEffect } from "react";
import { View } from "react-native";

type StackHeaderProps = {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

function HeaderItems({ children }: { children: ReactNode }) {
  return <View className="flex-row items-center px-1">{children}</View>;
}

/** Configures the native header of the enclosing stack screen. */
export function StackHeader({ title, leading, trailing }: StackHeaderProps) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: leading ? () => <HeaderItems>{leading}</HeaderItems> : undefined,
      headerRight: trailing ? () => <HeaderItems>{trailing}</HeaderItems> : undefined,
    });
  }, [navigation, title, leading, trailing]);

  return null;
}
