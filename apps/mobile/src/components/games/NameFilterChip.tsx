import { useTranslation } from "@shotstone/i18n";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";

import { useUsedNames } from "../../queries/gameListQueries";
import { Chip, OptionSheet, Text } from "../common";

type NameFilterChipProps = {
  field: "club" | "team";
  value: string | null;
  onChange: (name: string | null) => void;
};

/** A picker chip that reads its options only once it is opened, because that scans every game. */
export function NameFilterChip({ field, value, onChange }: NameFilterChipProps) {
  const { t } = useTranslation(["games", "common"]);
  const [isOpen, setIsOpen] = useState(false);
  const { data: names, isPending } = useUsedNames(field, { isEnabled: isOpen });
  const label = t(`filter.${field}`);
  const allLabel = t(`filter.all.${field}`);
  const nameOptions = (names ?? []).map((name) => ({ value: name, label: name }));

  return (
    <>
      <Chip
        label={value ?? label}
        accessibilityLabel={t("common:labelledValue", { label, value: value ?? allLabel })}
        isActive={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen && !isPending}
        title={label}
        options={[{ value: null, label: allLabel }, ...nameOptions]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      >
        {names?.length === 0 && (
          <Text variant="secondary" className="px-1">
            {t(`filter.noNames.${field}`)}
          </Text>
        )}
      </OptionSheet>
    </>
  );
}
