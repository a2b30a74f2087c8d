import { JUZ_COUNT, type Scope } from '@ayah-grove/core/structure';
import type { Person } from './account';

export interface DemoPerson extends Person {
  /** Shown on the panel's button. */
  story: string;
  /** How many days of study they start with. */
  days: number;
  /** The share of questions that they get wrong. */
  slipRate: number;
  /** What they are learning. Without it they only revise. */
  plan?: Scope;
  /** What they marked as known before their first day. */
  known?: Scope[];
  premium?: boolean;
  /** Whether today's study is already done, or left to whoever signs in. */
  earlyRiser: boolean;
}

const juz = (number: number): Scope => ({ type: 'juz', number });

export const FAMILY_GROUP = 'Siddiqui family';

/** The first owns the group. */
export const FAMILY: DemoPerson[] = [
  {
    displayName: 'Maryam',
    story: 'Three weeks into Juz Amma',
    level: 'beginner',
    dailyGoalMin: 10,
    leaderboardOptIn: true,
    days: 21,
    slipRate: 0.08,
    plan: juz(30),
    earlyRiser: false,
  },
  {
    displayName: 'Idris',
    story: 'A hafiz, with premium',
    level: 'maintaining',
    dailyGoalMin: 20,
    leaderboardOptIn: true,
    days: 12,
    slipRate: 0.05,
    known: Array.from({ length: JUZ_COUNT }, (_, index) => juz(index + 1)),
    premium: true,
    earlyRiser: true,
  },
  {
    displayName: 'Safiya',
    story: 'Knows Juz Amma, learning Juz 29',
    level: 'intermediate',
    dailyGoalMin: 5,
    leaderboardOptIn: false,
    days: 5,
    slipRate: 0.1,
    plan: juz(29),
    known: [juz(30)],
    earlyRiser: true,
  },
];
