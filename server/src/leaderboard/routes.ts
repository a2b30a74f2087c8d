import { isRanked, rankBelow, topRows } from '@ayah-grove/core/community';
import type { LeaderboardRow } from '@ayah-grove/core/contract';
import { weekOf } from '@ayah-grove/core/progress';
import { readUser } from '../accounts/queries';
import type { Db } from '../database/database';
import type { Handlers } from '../http/contract';
import type { Services } from '../services';
import { ALL_TIME } from './boards';
import { countHigher, topScores, xpOn } from './queries';

async function ownRow(db: Db, board: string, userId: string): Promise<LeaderboardRow | null> {
  const user = await readUser(db, userId);
  if (!isRanked(user)) return null;
  const xp = await xpOn(db, board, userId);
  const rank = rankBelow(await countHigher(db, board, xp));
  return { rank, displayName: user.displayName, xp, isMe: true };
}

export const leaderboardRoutes = ({ database }: Services): Handlers<'getLeaderboard'> => ({
  async getLeaderboard({ userId, params, now }) {
    const board = params.period === 'weekly' ? weekOf(now) : ALL_TIME;
    const rows = topRows(await topScores(database, board), userId);
    return { rows, me: rows.find(row => row.isMe) ?? (await ownRow(database, board, userId)) };
  },
});
