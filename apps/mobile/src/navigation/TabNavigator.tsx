import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "@shotstone/i18n";
import List from "lucide-react-native/icons/list";
import Radio from "lucide-react-native/icons/radio";
import Settings from "lucide-react-native/icons/settings";
import Target from "lucide-react-native/icons/target";

import { CardScreen } from "../components/card/CardScreen";
import { GamesScreen } from "../components/games/GamesScreen";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { TonightScreen } from "../components/tonight/TonightScreen";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = { Tonight: Radio, Games: List, Card: Target, Settings };

export function TabNavigator() {
  const { t } = useTranslation();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const TabIcon = TAB_ICONS[name];
    return {
      headerShown: false,
      title: t(`tabs.${name}`),
      tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
    };
  }

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => getTabOptions(route.name)}
    >
      <Tab.Screen name="Tonight" component={TonightScreen} />
      <Tab.Screen name="Games" component={GamesScreen} />
      <Tab.Screen name="Card" component={CardScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
