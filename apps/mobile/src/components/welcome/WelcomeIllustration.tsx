import { useTranslation } from "@shotstone/i18n";
import { useWindowDimensions, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { useIsTablet, useThemeColors } from "../../theme";
import { PhoneDrawing } from "./PhoneDrawing";
import { WatchDrawing } from "./WatchDrawing";

const MIN_HEIGHT = 124;
const MAX_HEIGHT = 380;
/** What the welcome screen's text and buttons need on a phone. */
const RESERVED_HEIGHT = 600;

export function WelcomeIllustration() {
  const { t } = useTranslation("welcome");
  const colors = useThemeColors();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const phoneHeight = Math.min(Math.max(availableHeight, MIN_HEIGHT), MAX_HEIGHT);
  const height = useIsTablet() ? MAX_HEIGHT : phoneHeight;

  return (
    <View accessible role="img" aria-label={t("illustration")}>
      <Svg width="100%" height={height} viewBox="0 0 310 224">
        <G transform="translate(62 112)">
          <WatchDrawing />
        </G>
        <Path
          d="M128 112H162"
          stroke={colors.us}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray={[0.1, 11]}
        />
        <G transform="translate(174 10)">
          <PhoneDrawing />
        </G>
      </Svg>
    </View>
  );
}
