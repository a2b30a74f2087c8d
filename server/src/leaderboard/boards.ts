import { isRanked } from '@ayah-grove/core/community';
import { weekOf, type Earning } from '@ayah-grove/core/progress';
import type { User } from '../accounts/tables';
import type { StoredScore } from './tables';

/** Every other board is a week, named by its Monday. */
export const ALL_TIME = 'all-time';

/** What earnings add to a user's score on each board. */
export function scoreGains(user: User, earnings: readonly Earning[]): StoredScore[] {
  const gains = new Map<string, number>();
  for (const { at, xp } of earnings) {
    for (const board of [ALL_TIME, weekOf(at)]) gains.set(board, (gains.get(board) ?? 0) + xp);
  }
  return [...gains].map(([board, xp]) => ({ userId: user.id, board, xp, ranked: isRanked(user) }));
}
