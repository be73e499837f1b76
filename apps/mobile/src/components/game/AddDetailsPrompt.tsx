import { useNavigation } from "@react-navigation/native";
import type { Game } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import Users from "lucide-react-native/icons/users";

import { ListGroup, ListRow } from "../common";

export function AddDetailsPrompt({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const navigation = useNavigation();

  if (game.hasDetails) return null;
  return (
    <ListGroup>
      <ListRow
        icon={Users}
        iconColor="accent"
        title={t("addDetails.title")}
        subtitle={t("addDetails.subtitle")}
        onPress={() => navigation.navigate("GameDetails", { gameId: game.id })}
      />
    </ListGroup>
  );
}
