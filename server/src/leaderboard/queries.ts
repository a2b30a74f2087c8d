import type { Score } from '@ayah-grove/core/community';
import { LEADERBOARD_ROWS } from '@ayah-grove/core/endpoints';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { scores } from './tables';

const rankedAbove = (board: string, xp: number) =>
  and(sql`${scores.ranked}`, eq(scores.board, board), gt(scores.xp, xp));

export function topScores(db: Db, board: string): Promise<Score[]> {
  const top = db
    .select({ userId: scores.userId, xp: scores.xp })
    .from(scores)
    .where(rankedAbove(board, 0))
    .orderBy(desc(scores.xp), scores.userId)
    .limit(LEADERBOARD_ROWS)
    .as('top');
  return db
    .select({ userId: top.userId, xp: top.xp, displayName: users.displayName })
    .from(top)
    .innerJoin(users, eq(users.id, top.userId));
}

export async function xpOn(db: Db, board: string, userId: string): Promise<number> {
  const [score] = await db
    .select({ xp: scores.xp })
    .from(scores)
    .where(and(eq(scores.userId, userId), eq(scores.board, board)));
  return score?.xp ?? 0;
}

export const countHigher = async (db: Db, board: string, xp: number): Promise<number> =>
  db.$count(scores, rankedAbove(board, xp));

export async function setRanked(db: Db, userId: string, ranked: boolean): Promise<void> {
  await db.update(scores).set({ ranked }).where(eq(scores.userId, userId));
}
