import { type Ref, useContext } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES, FontScaleLimit, TEXT_VARIANTS, useThemeColors } from "../../theme";

export function ThemedTextInput(
  inputProps: Omit<TextInputProps, "style"> & { ref?: Ref<TextInput> },
) {
  const colors = useThemeColors();
  const scaleLimit = useContext(FontScaleLimit);

  return (
    <TextInput
      maxFontSizeMultiplier={scaleLimit}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...inputProps}
      style={{
        color: colors.text,
        fontFamily: FONT_FAMILIES.regular,
        fontSize: TEXT_VARIANTS.body.size,
      }}
    />
  );
}
