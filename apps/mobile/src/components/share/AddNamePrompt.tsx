import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@shotstone/i18n";
import Pencil from "lucide-react-native/icons/pencil";

import { useProfile } from "../../queries/profileQueries";
import { Button } from "../common";

/** Opens the profile while it has no name for the image to show. */
export function AddNamePrompt() {
  const { t } = useTranslation("share");
  const navigation = useNavigation();
  const { data: profile } = useProfile();

  if (profile?.displayName !== null) return null;
  return (
    <Button
      variant="link"
      icon={Pencil}
      label={t("addName")}
      onPress={() => navigation.navigate("Profile")}
      className="-my-2 self-center"
    />
  );
}
