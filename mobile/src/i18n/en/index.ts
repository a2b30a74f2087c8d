import { common } from './common';
import { groups } from './groups';
import { home } from './home';
import { insights } from './insights';
import { leaderboard } from './leaderboard';
import { learn } from './learn';
import { lesson } from './lesson';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { settings } from './settings';
import { welcome } from './welcome';

export const en = {
  common,
  welcome,
  onboarding,
  home,
  learn,
  lesson,
  insights,
  groups,
  leaderboard,
  premium,
  settings,
};
