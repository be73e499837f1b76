import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CardFilter, LeagueInput, SeasonInput } from "@shotstone/domain";

export type TabParamList = {
  Tonight: undefined;
  Games: undefined;
  /** Without params the card opens on the latest season. An omitted field does not filter. */
  Card: Partial<CardFilter> | undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Recap: { gameId: string };
  GameDetails: { gameId: string };
  EditGame: { gameId: string };
  AddPastGame: undefined;
  StartGame: undefined;
  KeepScore: { gameId: string };
  Share: { gameId: string } | { cardFilter: CardFilter };
  Seasons: undefined;
  /** The values that the form opens with. `id` is null for a new season or league. */
  SeasonForm: SeasonInput & { id: string | null };
  LeagueForm: LeagueInput & { id: string | null };
  Profile: undefined;
  About: undefined;
  Restore: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
