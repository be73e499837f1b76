import { useTranslation } from "@shotstone/i18n";
import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { useContext } from "react";
import { TextInput, View } from "react-native";

import { FONT_FAMILIES, FontScaleLimit, TEXT_VARIANTS, useThemeColors } from "../../theme";
import { Icon, IconButton } from "../common";

/** Each word is a term of the query, and SQLite limits an expression to a depth of 1,000. */
const MAX_SEARCH_LENGTH = 200;

type SearchFieldProps = { value: string; onChange: (value: string) => void };

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation("games");
  const colors = useThemeColors();
  const scaleLimit = useContext(FontScaleLimit);

  return (
    <View className="mx-4 mt-2 justify-center">
      <TextInput
        role="searchbox"
        aria-label={t("search.label")}
        placeholder={t("search.placeholder")}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={scaleLimit}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        className={`min-h-12 rounded-button border border-border bg-surface py-2 pl-11 focus:border-text ${value ? "pr-11" : "pr-2"}`}
        style={{
          color: colors.text,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: TEXT_VARIANTS.body.size,
        }}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon icon={Search} size={18} />
      </View>
      {value !== "" && (
        <View className="absolute right-0.5">
          <IconButton
            icon={CircleX}
            label={t("search.clear")}
            color="textSecondary"
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}
