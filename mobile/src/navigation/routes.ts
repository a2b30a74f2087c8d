import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { StackRoutes, TabRoutes } from './types';

export type Stage = 'signedOut' | 'onboarding' | 'learning';

interface Placement {
  /** A route exists only in its stage, so leaving a stage takes its screens off the stack. */
  stage: Stage;
  options?: NativeStackNavigationOptions;
}

export const STACK_ROUTES: Record<Exclude<keyof StackRoutes, 'Tabs'>, Placement> = {
  Welcome: { stage: 'signedOut', options: { animation: 'fade' } },
  SignIn: { stage: 'signedOut' },
  Onboarding: { stage: 'onboarding' },
  Path: { stage: 'learning' },
  Lesson: { stage: 'learning' },
  Exercise: { stage: 'learning', options: { gestureEnabled: false } },
  Summary: { stage: 'learning', options: { animation: 'fade' } },
  VerseInsight: { stage: 'learning' },
  CreateGroup: { stage: 'learning' },
  GroupDetail: { stage: 'learning' },
  Join: { stage: 'learning' },
  Paywall: { stage: 'learning', options: { animation: 'fade' } },
  Settings: { stage: 'learning' },
  Credits: { stage: 'learning' },
};

export const TAB_ROUTES = {
  Home: { icon: 'home' },
  Learn: { icon: 'book' },
  Insights: { icon: 'bulb' },
  Groups: { icon: 'people' },
  Leaderboard: { icon: 'trophy' },
} as const satisfies Record<keyof TabRoutes, { icon: string }>;
