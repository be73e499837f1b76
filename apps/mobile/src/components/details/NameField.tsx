import { type GameDetails, suggestNames } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { useFormContext, useWatch } from "react-hook-form";
import { ScrollView, View } from "react-native";

import { useUsedNames } from "../../queries/gameListQueries";
import type { UsedNameField } from "../../repositories/history/usedNameRepository";
import { Chip } from "../common";
import { DetailsTextField, type TextFieldName } from "./DetailsTextField";

type NameFieldProps = { name: UsedNameField; nextField?: TextFieldName };

/** A text field that offers the matching names from earlier games. */
export function NameField({ name, nextField }: NameFieldProps) {
  const { t } = useTranslation("details");
  const { control, setValue } = useFormContext<GameDetails>();
  const text = useWatch({ control, name });
  const { data: usedNames = [] } = useUsedNames(name);
  const suggestions = suggestNames(usedNames, text ?? "");

  return (
    <View className="gap-1">
      <DetailsTextField name={name} nextField={nextField} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              accessibilityLabel={t("useSuggestion", { suggestion })}
              onPress={() =>
                setValue(name, suggestion, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
