import type { LeaderboardRow, Profile } from '../contract';
import { LEADERBOARD_ROWS } from '../contract/endpoints';
import { compareText } from '../progress';

export interface Score {
  userId: string;
  displayName: string;
  xp: number;
}

/** Only those who opted in, and have a name to show, are on the leaderboard. */
export const isRanked = (profile: Pick<Profile, 'leaderboardOptIn' | 'displayName'>): boolean =>
  profile.leaderboardOptIn && profile.displayName !== '';

/** Ties share a rank, and the ranks they fill are skipped: 1, 2, 2, 4. */
export const rankBelow = (higherScores: number): number => higherScores + 1;

/** The top rows, without user ids. Someone with no XP in the period is not listed. */
export function topRows(scores: readonly Score[], callerId: string): LeaderboardRow[] {
  const top = scores
    .filter(score => score.xp > 0)
    .sort((a, b) => b.xp - a.xp || compareText(a.userId, b.userId))
    .slice(0, LEADERBOARD_ROWS);
  return top.map(({ userId, displayName, xp }) => ({
    rank: rankBelow(top.findIndex(other => other.xp === xp)),
    displayName,
    xp,
    isMe: userId === callerId,
  }));
}
