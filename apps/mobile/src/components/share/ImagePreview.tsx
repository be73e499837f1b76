import type { Ref } from "react";
import { useWindowDimensions, View } from "react-native";

import { useLayoutWidth } from "../../theme";
import { CardImage } from "./CardImage";
import { GameImage } from "./GameImage";
import type { ImageContent } from "./imageContent";
import { IMAGE_SIZE, toPoints } from "./imageSize";
import { useImageDescription } from "./useImageDescription";

const FULL_SIZE = { width: toPoints(IMAGE_SIZE.width), height: toPoints(IMAGE_SIZE.height) };
const HORIZONTAL_INSET = 34;

/** Leaves room for the switches and the Share button below the preview. */
const MAX_HEIGHT_FRACTION = 0.53;

type ImagePreviewProps = {
  content: ImageContent;
  /** Receives the full-size view to capture. */
  imageRef: Ref<View>;
};

/** Shows the image scaled to the screen. A capture ignores the transform and clip of its ancestors. */
export function ImagePreview({ content, imageRef }: ImagePreviewProps) {
  const description = useImageDescription(content);
  const maxWidth = useLayoutWidth() - HORIZONTAL_INSET;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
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
