import type { ComponentType } from 'react';
import { CreateGroupScreen } from '../screens/groups/CreateGroupScreen';
import { GroupDetailScreen } from '../screens/groups/GroupDetailScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { JoinScreen } from '../screens/groups/JoinScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { VerseInsightScreen } from '../screens/insights/VerseInsightScreen';
import { LeaderboardScreen } from '../screens/leaderboard/LeaderboardScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { PathScreen } from '../screens/learn/PathScreen';
import { ExerciseScreen } from '../screens/lesson/ExerciseScreen';
import { LessonScreen } from '../screens/lesson/LessonScreen';
import { SummaryScreen } from '../screens/lesson/SummaryScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignInScreen } from '../screens/welcome/SignInScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { StackProps, StackRoutes, TabProps, TabRoutes } from './types';

type StackScreens = {
  [Route in Exclude<keyof StackRoutes, 'Tabs'>]: ComponentType<StackProps<Route>>;
};
type TabScreens = { [Route in keyof TabRoutes]: ComponentType<TabProps<Route>> };

export const stackScreens: StackScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Onboarding: OnboardingScreen,
  Path: PathScreen,
  Lesson: LessonScreen,
  Exercise: ExerciseScreen,
  Summary: SummaryScreen,
  VerseInsight: VerseInsightScreen,
  CreateGroup: CreateGroupScreen,
  GroupDetail: GroupDetailScreen,
  Join: JoinScreen,
  Paywall: PaywallScreen,
  Settings: SettingsScreen,
  Credits: CreditsScreen,
};

export const tabScreens: TabScreens = {
  Home: HomeScreen,
  Learn: LearnScreen,
  Insights: InsightsScreen,
  Groups: GroupsScreen,
  Leaderboard: LeaderboardScreen,
};
