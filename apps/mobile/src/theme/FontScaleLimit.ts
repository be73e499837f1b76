import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

/** Caps the system font scale in a subtree. `<FontScaleLimit value={1}>` disables scaling. */
export const FontScaleLimit = createContext(2);

/** Returns the scale applied to text here, for dimensions that must grow with it. */
export function useFontScale(): number {
  const limit = useContext(FontScaleLimit);
  const { fontScale } = useWindowDimensions();
  return limit === 1 ? 1 : Math.min(fontScale, limit);
}
