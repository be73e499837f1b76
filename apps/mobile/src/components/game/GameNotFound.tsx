import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import SearchX from "lucide-react-native/icons/search-x";

import { Button, EmptyState } from "../common";

export function GameNotFound() {
  const { t } = useTranslation("game");
  const navigation = useNavigation();

  return (
    <EmptyState icon={SearchX} title={t("notFound.title")} message={t("notFound.message")}>
      <Button
        variant="secondary"
        label={t("notFound.action")}
        onPress={() => navigation.navigate("Tabs", { screen: "Games" }, { pop: true })}
      />
    </EmptyState>
  );
}
