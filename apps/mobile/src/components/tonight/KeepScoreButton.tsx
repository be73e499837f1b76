import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import Smartphone from "lucide-react-native/icons/smartphone";

import { Button } from "../common";

export function KeepScoreButton() {
  const { t } = useTranslation("tonight");
  const navigation = useNavigation();

  return (
    <Button
      variant="secondary"
      icon={Smartphone}
      label={t("keepScore")}
      onPress={() => navigation.navigate("StartGame")}
    />
  );
}
