import { useTranslation } from "@shotstone/i18n";
import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { View } from "react-native";

import { Icon, IconButton, ThemedTextInput } from "../common";

/** Each word is a term of the query, and SQLite limits an expression to a depth of 1,000. */
const MAX_SEARCH_LENGTH = 200;

type SearchFieldProps = { value: string; onChange: (value: string) => void };

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation("games");

  return (
    <View className="mx-4 mt-2 justify-center">
      <ThemedTextInput
        role="searchbox"
        aria-label={t("search.label")}
        placeholder={t("search.placeholder")}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={`min-h-12 rounded-button border border-border bg-surface py-2 pl-11 focus:border-text ${value ? "pr-11" : "pr-2"}`}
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
