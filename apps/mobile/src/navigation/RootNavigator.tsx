import { NavigationContainer } from "@react-navigation/native";

import { StackNavigator } from "./StackNavigator";
import { useNavigationTheme } from "./useNavigationTheme";

export function RootNavigator() {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <StackNavigator />
    </NavigationContainer>
  );
}
