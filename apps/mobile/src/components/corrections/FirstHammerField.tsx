import { SIDES, type Side } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import { SegmentedControl } from "../common";

type FirstHammerFieldProps = { value: Side; onChange: (side: Side) => void };

export function FirstHammerField({ value, onChange }: FirstHammerFieldProps) {
  const { t } = useTranslation(["scoring", "game"]);

  return (
    <SegmentedControl
      label={t("setup.hammer")}
      options={SIDES.map((side) => ({ value: side, label: t(`game:side.${side}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
