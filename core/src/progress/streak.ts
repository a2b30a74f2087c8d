import { addDays, DAY, type LocalDate } from './calendar';

/** The run of met dates that ends on `lastActiveDate`. `streakOn` says whether it still stands. */
export interface StreakRecord {
  currentStreak: number;
  longestStreak: number;
  lastActiveDate: LocalDate | null;
}

export function streakRecord(metDates: readonly LocalDate[]): StreakRecord {
  const dates = [...metDates].sort();
  let currentStreak = 0;
  let longestStreak = 0;
  let previous = NaN;
  for (const date of dates) {
    const midnight = Date.parse(date);
    currentStreak = midnight - previous === DAY ? currentStreak + 1 : 1;
    longestStreak = Math.max(longestStreak, currentStreak);
    previous = midnight;
  }
  return { currentStreak, longestStreak, lastActiveDate: dates.at(-1) ?? null };
}

/** A last date after today, as after flying west, keeps the streak too. */
export const streakOn = (record: StreakRecord, today: LocalDate): number =>
  record.lastActiveDate !== null && record.lastActiveDate >= addDays(today, -1)
    ? record.currentStreak
    : 0;
