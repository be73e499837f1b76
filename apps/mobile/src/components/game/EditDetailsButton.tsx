import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import Pencil from "lucide-react-native/icons/pencil";

import { IconButton } from "../common";

export function EditDetailsButton({ gameId }: { gameId: string }) {
  const { t } = useTranslation("game");
  const navigation = useNavigation();

  return (
    <IconButton
      icon={Pencil}
      label={t("editDetails")}
      onPress={() => navigation.navigate("GameDetails", { gameId })}
    />
  );
}
