import type { Score } from '@ayah-grove/core/community';
import { LEADERBOARD_ROWS } from '@ayah-grove/core/endpoints';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { countInHigherBands, moveBetweenBands, startOfNextBand } from './bands';
import { scores, type StoredScore } from './tables';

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

export async function countHigher(db: Db, board: string, xp: number): Promise<number> {
  const inOwnBand = and(rankedAbove(board, xp), lt(scores.xp, startOfNextBand(xp)));
  return (await db.$count(scores, inOwnBand)) + (await countInHigherBands(db, board, xp));
}

export const scoresOf = (db: Db, userId: string): Promise<StoredScore[]> =>
  db.select().from(scores).where(eq(scores.userId, userId));

export async function setRanked(tx: Db, userId: string, ranked: boolean): Promise<void> {
  const before = await scoresOf(tx, userId);
  const after = await tx
    .update(scores)
    .set({ ranked })
    .where(eq(scores.userId, userId))
    .returning();
  await moveBetweenBands(tx, before, after);
}
