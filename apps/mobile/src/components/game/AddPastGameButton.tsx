import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import Plus from "lucide-react-native/icons/plus";

import { Button } from "../common";

export function AddPastGameButton() {
  const { t } = useTranslation("games");
  const navigation = useNavigation();

  return (
    <Button
      variant="secondary"
      icon={Plus}
      label={t("addPastGame")}
      onPress={() => navigation.navigate("AddPastGame")}
    />
  );
}
