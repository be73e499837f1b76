import { View } from "react-native";

import { toPoints } from "./imageSize";

export function ImageDivider() {
  return <View className="bg-white/10" style={{ height: toPoints(3) }} />;
}
