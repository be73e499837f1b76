import { useIsFocused } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { AboutScreen } from "../components/about/AboutScreen";
import { RestoreScreen } from "../components/backup/RestoreScreen";
import { Toast } from "../components/common";
import { AddPastGameScreen } from "../components/corrections/AddPastGameScreen";
import { EditGameScreen } from "../components/corrections/EditGameScreen";
import { GameDetailsScreen } from "../components/details/GameDetailsScreen";
import { RecapScreen } from "../components/recap/RecapScreen";
import { KeepScoreScreen } from "../components/scoring/KeepScoreScreen";
import { StartGameScreen } from "../components/scoring/StartGameScreen";
import { LeagueFormScreen } from "../components/seasons/LeagueFormScreen";
import { SeasonFormScreen } from "../components/seasons/SeasonFormScreen";
import { SeasonsScreen } from "../components/seasons/SeasonsScreen";
import { ProfileScreen } from "../components/settings/ProfileScreen";
import { ShareScreen } from "../components/share/ShareScreen";
import { FONT_FAMILIES, TEXT_VARIANTS } from "../theme";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // Each screen sets its translated title through StackHeader.
  title: "",
  headerBackButtonDisplayMode: "minimal",
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: { fontFamily: FONT_FAMILIES.semibold, fontSize: TEXT_VARIANTS.heading.size },
};

function ScreenLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <Toast />}
    </>
  );
}

export function StackNavigator() {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      <Stack.Screen name="Recap" component={RecapScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="StartGame" component={StartGameScreen} />
      <Stack.Screen name="KeepScore" component={KeepScoreScreen} />
      <Stack.Screen name="EditGame" component={EditGameScreen} />
      <Stack.Screen name="Seasons" component={SeasonsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Group screenOptions={{ presentation: "modal", headerBackVisible: false }}>
        <Stack.Screen name="GameDetails" component={GameDetailsScreen} />
        <Stack.Screen name="SeasonForm" component={SeasonFormScreen} />
        <Stack.Screen name="LeagueForm" component={LeagueFormScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="AddPastGame" component={AddPastGameScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
