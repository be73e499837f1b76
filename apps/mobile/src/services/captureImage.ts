import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

export type PixelSize = { width: number; height: number };

/** Renders `view` into a PNG file of exactly `size` and returns the file's URI. */
export async function captureImage(view: View, size: PixelSize): Promise<string> {
  // view-shot's own width and height are points on iOS and pixels on Android, so they are omitted.
  // A data URI leaves no second copy of the image on disk.
  const dataUri = await captureRef(view, { format: "png", result: "data-uri" });
  const image = await ImageManipulator.manipulate(dataUri).resize(size).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  return uri;
}
