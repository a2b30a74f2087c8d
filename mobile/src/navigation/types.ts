import type { Lesson } from '@ayah-grove/core/lesson';
import type { Scope, VerseRef } from '@ayah-grove/core/structure';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Learn: undefined;
  Insights: undefined;
  Groups: undefined;
  Leaderboard: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Path: { scope: Scope };
  Lesson: { lesson: Lesson; scope?: Scope };
  Exercise: undefined;
  Summary: undefined;
  VerseInsight: VerseRef;
  CreateGroup: undefined;
  GroupDetail: { groupId: string; share?: boolean };
  Join: { code?: string } | undefined;
  Paywall: { lesson?: Lesson; scope?: Scope } | undefined;
  Settings: undefined;
  Credits: undefined;
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export type TabProps<Route extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Route>,
  NativeStackScreenProps<StackRoutes>
>;

// React Navigation types `useNavigation` through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
