import { useTranslation } from "@shotstone/i18n";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { ThemeScope } from "../../theme";
import { StoneLogo } from "../game";
import { ImageDivider } from "./ImageDivider";
import { ImageText } from "./ImageText";
import { IMAGE_PADDING, IMAGE_SIZE, toPoints } from "./imageSize";

function BackgroundRings() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${IMAGE_SIZE.width} ${IMAGE_SIZE.height}`}>
        <G fill="none" stroke="white" strokeOpacity={0.04}>
          <Circle cx={930} cy={90} r={370} strokeWidth={136} />
          <Circle cx={930} cy={90} r={104} strokeWidth={100} />
        </G>
      </Svg>
    </View>
  );
}

type ImageFrameProps = {
  hasRings?: boolean;
  /** Rendered opposite the app's name. */
  footer: ReactNode;
  children: ReactNode;
};

/** The background and footer of an image. Its corners are square, so the PNG is fully opaque. */
export function ImageFrame({ hasRings = false, footer, children }: ImageFrameProps) {
  const { t } = useTranslation();

  return (
    <ThemeScope scheme="dark" className="flex-1">
      <View className="flex-1 bg-surface">
        {hasRings && <BackgroundRings />}
        <View className="flex-1" style={{ marginHorizontal: toPoints(IMAGE_PADDING) }}>
          <View
            className="flex-1 justify-between"
            style={{ paddingTop: toPoints(56), paddingBottom: toPoints(32) }}
          >
            {children}
          </View>
          <ImageDivider />
          <View
            className="flex-row items-center"
            style={{ height: toPoints(152), gap: toPoints(14) }}
          >
            <View className="flex-1" style={{ marginRight: toPoints(32) }}>
              {footer}
            </View>
            <StoneLogo size={toPoints(56)} />
            <ImageText size={44} weight="semibold">
              {t("appName")}
            </ImageText>
          </View>
        </View>
      </View>
    </ThemeScope>
  );
}
