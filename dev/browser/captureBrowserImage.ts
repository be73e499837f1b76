import type { PixelSize } from "@shotstone/mobile/src/services/appServices";
import { captureImage } from "@shotstone/mobile/src/services/captureImage";
import type { View } from "react-native";

/** Runs the app's own capture around two faults of html2canvas, which view-shot uses in a browser. */
export function captureBrowserImage(view: View, size: PixelSize): Promise<string> {
  // It measures a font's baseline with an inline <img>, which Tailwind's reset makes a block.
  const baselineStyle = document.head.appendChild(document.createElement("style"));
  baselineStyle.textContent = "body > div > img { display: inline }";

  // It misplaces text under a scaled ancestor. It copies the page before its first await, so the
  // scale is restored within the same frame.
  const { style } = (view as unknown as HTMLElement).parentElement as HTMLElement;
  const { transform } = style;
  style.transform = "none";
  const uriPromise = captureImage(view, size);
  style.transform = transform;

  return uriPromise.finally(() => baselineStyle.remove());
}
