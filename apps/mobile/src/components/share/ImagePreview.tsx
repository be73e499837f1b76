import type { Ref } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayoutWidth } from "../../theme";
import { CardImage } from "./CardImage";
import { GameImage } from "./GameImage";
import type { ImageContent } from "./imageContent";
import { IMAGE_SIZE, toPoints } from "./imageSize";
import { useImageDescription } from "./useImageDescription";

const FULL_SIZE = { width: toPoints(IMAGE_SIZE.width), height: toPoints(IMAGE_SIZE.height) };
const HORIZONTAL_INSET = 34;

/** Leaves room for the switches and the Share button below the preview. */
const RESERVED_HEIGHT = 310;
const MIN_HEIGHT = 280;
const MAX_WIDTH = 638;

type ImagePreviewProps = {
  content: ImageContent;
  /** Receives the full-size view to capture. */
  imageRef: Ref<View>;
};

/** Shows the image scaled to the screen. A capture ignores the transform and clip of its ancestors. */
export function ImagePreview({ content, imageRef }: ImagePreviewProps) {
  const description = useImageDescription(content);
  const maxWidth = Math.min(useLayoutWidth() - HORIZONTAL_INSET, MAX_WIDTH);
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const maxHeight = Math.max(safeHeight - RESERVED_HEIGHT, MIN_HEIGHT);
  const scale = Math.min(maxWidth / FULL_SIZE.width, maxHeight / FULL_SIZE.height);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="self-center overflow-hidden rounded-card border border-border"
    >
      <View style={{ width: FULL_SIZE.width * scale, height: FULL_SIZE.height * scale }}>
        <View
          className="absolute"
          style={{ ...FULL_SIZE, transformOrigin: "top left", transform: [{ scale }] }}
        >
          {/* A view with only layout styles is otherwise flattened, leaving no native view to capture. */}
          <View ref={imageRef} collapsable={false} style={FULL_SIZE}>
            {content.type === "game" ? (
              <GameImage content={content} />
            ) : (
              <CardImage content={content} />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}
