import { useNavigation } from "@react-navigation/native";

import { HeaderButton } from "./HeaderButton";

/** Stands in for the back button, which a modal screen lacks. */
export function CloseScreenButton({ label }: { label: string }) {
  const navigation = useNavigation();

  function closeScreen(): void {
    // A second tap would otherwise close the previous screen too.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <HeaderButton label={label} onPress={closeScreen} />;
}
