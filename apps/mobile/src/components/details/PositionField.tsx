import { type GameDetails, POSITIONS } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import User from "lucide-react-native/icons/user";
import { useController } from "react-hook-form";

import { SelectField } from "../common";

export function PositionField() {
  const { t } = useTranslation(["details", "game"]);
  const { field } = useController<GameDetails, "position">({ name: "position" });

  return (
    <SelectField
      label={t("fields.position")}
      icon={User}
      options={POSITIONS.map((value) => ({ value, label: t(`game:position.${value}`) }))}
      noneLabel={t("noPosition")}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
