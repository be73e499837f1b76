import type { ComponentType } from "react";
import { View } from "react-native";

import { type ColorName, useThemeColors } from "../../theme";

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{ size?: number; color?: string }>;

type IconProps = { icon: IconComponent; size?: number; color?: ColorName };

export function Icon({ icon: Glyph, size = 20, color = "textSecondary" }: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
