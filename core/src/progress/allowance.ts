import { DAY, type LocalDate } from './calendar';
import { dayOn, type Progress } from './progress';

export const FREE_LESSONS_A_DAY = 3;
export const FREE_HISTORY_DAYS = 7;

export const isPremium = (premiumUntil: number | null, now: number): boolean =>
  premiumUntil !== null && premiumUntil > now;

export const lessonsLeft = (progress: Progress, today: LocalDate, premium: boolean): number =>
  premium ? Infinity : Math.max(0, FREE_LESSONS_A_DAY - dayOn(progress, today).lessons);

/** The earliest instant whose mistakes the learner may see. */
export const historyStart = (now: number, premium: boolean): number =>
  premium ? 0 : now - FREE_HISTORY_DAYS * DAY;
