import { ActivityIndicator } from "react-native";

import { useThemeColors } from "../../theme";

/** Decorative: the text beside it says what is in progress. */
export function Spinner() {
  return <ActivityIndicator aria-hidden color={useThemeColors().accent} />;
}
