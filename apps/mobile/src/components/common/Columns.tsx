import type { ReactNode } from "react";
import { View } from "react-native";

import { TABLET_MIN_WIDTH, useLayoutWidth } from "../../theme";

type ColumnsProps = {
  left: ReactNode;
  right: ReactNode;
  /** The layout width below which `right` is stacked under `left`. */
  minWidth?: number;
};

export function Columns({ left, right, minWidth = TABLET_MIN_WIDTH }: ColumnsProps) {
  const isSideBySide = useLayoutWidth() >= minWidth;
  const columnClassName = isSideBySide ? "flex-1 gap-3" : "gap-3";

  return (
    <View className={isSideBySide ? "flex-row gap-3" : "gap-3"}>
      <View className={columnClassName}>{left}</View>
      <View className={columnClassName}>{right}</View>
    </View>
  );
}
