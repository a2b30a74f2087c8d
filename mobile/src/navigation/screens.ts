import type { ComponentType } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { SignInScreen } from '../screens/welcome/SignInScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { VerseInsightScreen } from '../screens/insights/VerseInsightScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { PathScreen } from '../screens/learn/PathScreen';
import type { StackProps, StackRoutes, TabProps, TabRoutes } from './types';

type StackScreens = {
  [Route in Exclude<keyof StackRoutes, 'Tabs'>]?: ComponentType<StackProps<Route>>;
};
type TabScreens = { [Route in keyof TabRoutes]?: ComponentType<TabProps<Route>> };

export const stackScreens: StackScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Onboarding: OnboardingScreen,
  Path: PathScreen,
  VerseInsight: VerseInsightScreen,
  Paywall: PaywallScreen,
  Settings: SettingsScreen,
  Credits: CreditsScreen,
};

export const tabScreens: TabScreens = {
  Home: HomeScreen,
  Learn: LearnScreen,
  Insights: InsightsScreen,
};
