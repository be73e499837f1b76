import { useTranslation } from "@shotstone/i18n";
import Plus from "lucide-react-native/icons/plus";

import type { GameGroupType } from "../../queries/gameGroupQueries";
import { Button } from "../common";

type NewGroupButtonProps = { type: GameGroupType; onPress: () => void; className?: string };

export function NewGroupButton({ type, onPress, className }: NewGroupButtonProps) {
  const { t } = useTranslation("seasons");
  return (
    <Button
      variant="link"
      icon={Plus}
      label={t("new")}
      accessibilityLabel={t(`${type}.new`)}
      onPress={onPress}
      className={className}
    />
  );
}
