import {
  earningsOf,
  replayDay,
  sharesOf,
  streakRecord,
  sumXp,
  XP,
  type DayActivity,
  type Earning,
  type Session,
  type StreakRecord,
} from '@ayah-grove/core/progress';
import type { User } from '../accounts/tables';
import type { Db } from '../database/database';
import { metDates, sharesOn } from './queries';

export interface DayChanges {
  /** Oldest first. */
  days: DayActivity[];
  /** A late session can show that a goal was met earlier, so a bonus may be taken back and moved. */
  earnings: Earning[];
  totalXp: number;
  streak: StreakRecord;
}

export const streakOf = ({ currentStreak, longestStreak, lastActiveDate }: User): StreakRecord => ({
  currentStreak,
  longestStreak,
  lastActiveDate,
});

const bonusOf = ({ date, metAt }: DayActivity, xp: number): Earning[] =>
  metAt === null ? [] : [{ at: metAt, date, xp }];

/** Replays each date that new sessions touch, and carries the difference into XP and streak. */
export async function deriveDays(
  db: Db,
  user: User,
  sessions: readonly Session[],
): Promise<DayChanges> {
  const added = sessions.flatMap(sharesOf);
  const dates = [...new Set(added.map(share => share.date))].sort();
  const stored = await sharesOn(db, user.id, dates);

  const earnings = sessions.flatMap(earningsOf);
  const newlyMet: string[] = [];
  const days = dates.map(date => {
    const earlier = stored.filter(share => share.date === date);
    const before = replayDay(date, earlier);
    const after = replayDay(date, [...earlier, ...added.filter(share => share.date === date)]);
    if (after.metAt !== before.metAt) {
      earnings.push(...bonusOf(before, -XP.goal), ...bonusOf(after, XP.goal));
      if (before.metAt === null) newlyMet.push(date);
    }
    return after;
  });

  const streak = newlyMet.length
    ? streakRecord([...(await metDates(db, user.id)), ...newlyMet])
    : streakOf(user);
  return { days, earnings, totalXp: user.totalXp + sumXp(earnings), streak };
}
