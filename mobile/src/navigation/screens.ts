import type { ComponentType } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { SignInScreen } from '../screens/welcome/SignInScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import type { StackProps, StackRoutes, TabProps, TabRoutes } from './types';

type StackScreens = {
  [Route in Exclude<keyof StackRoutes, 'Tabs'>]?: ComponentType<StackProps<Route>>;
};
type TabScreens = { [Route in keyof TabRoutes]?: ComponentType<TabProps<Route>> };

export const stackScreens: StackScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Onboarding: OnboardingScreen,
  Paywall: PaywallScreen,
  Settings: SettingsScreen,
  Credits: CreditsScreen,
};

export const tabScreens: TabScreens = {
  Home: HomeScreen,
};
