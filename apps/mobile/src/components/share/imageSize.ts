import { PixelRatio } from "react-native";

import type { PixelSize } from "../../services/appServices";

export const IMAGE_SIZE: PixelSize = { width: 1080, height: 1350 };
export const IMAGE_PADDING = 64;
export const CONTENT_WIDTH = IMAGE_SIZE.width - 2 * IMAGE_PADDING;

const PIXELS_PER_POINT = PixelRatio.get();

/**
 * Converts a length in the image's pixels to points. A capture has only the pixels that the view was
 * laid out with, so an image is laid out at its full size on every device and scaled for preview.
 */
export function toPoints(pixels: number): number {
  return pixels / PIXELS_PER_POINT;
}
