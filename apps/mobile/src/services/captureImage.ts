import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { PixelSize } from "./appServices";

export async function captureImage(view: View, size: PixelSize): Promise<string> {
  // view-shot's own width and height are points on iOS and pixels on Android, so they are omitted.
  // A data URI leaves no second copy of the image on disk.
  const dataUri = await captureRef(view, { format: "png", result: "data-uri" });
  const image = await ImageManipulator.manipulate(dataUri).resize(size).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  return uri;
}
