// Counting a million higher scores is quick only while none of them changes: PostgreSQL must visit
// every row on a page written since its last vacuum. So whole bands of scores are kept counted.
import { compareText, memoise } from '@ayah-grove/core/progress';
import { and, eq, gt, sql, sum } from 'drizzle-orm';
import type { Db } from '../database/database';
import { rowSet, rowSetParameter } from '../database/rowSet';
import { scoreBands, type StoredScore } from './tables';

/** Bands are narrow at low XP, where most people are, and 1,000 of them reach a million XP. */
const bandOf = (xp: number): number => Math.floor(Math.sqrt(xp));

export const startOfNextBand = (xp: number): number => (bandOf(xp) + 1) ** 2;

export async function countInHigherBands(db: Db, board: string, xp: number): Promise<number> {
  const [higher] = await db
    .select({ count: sum(scoreBands.size).mapWith(Number) })
    .from(scoreBands)
    .where(and(eq(scoreBands.board, board), gt(scoreBands.band, bandOf(xp))));
  return higher?.count ?? 0;
}

const resizeStatement = memoise((tx: Db) =>
  tx
    .insert(scoreBands)
    .select(rowSet(scoreBands))
    .onConflictDoUpdate({
      target: [scoreBands.board, scoreBands.band],
      set: { size: sql`${scoreBands.size} + excluded.size` },
    })
    .prepare('resize_bands'),
);

/**
 * Follows a change in one user's scores. Users share these rows, so a transaction writes them
 * last and in one order, which keeps the locks short and free of deadlock.
 */
export async function moveBetweenBands(
  tx: Db,
  before: readonly StoredScore[],
  after: readonly StoredScore[],
): Promise<void> {
  const changes = new Map<string, typeof scoreBands.$inferSelect>();
  const count = ({ board, xp, ranked }: StoredScore, step: number) => {
    if (!ranked || xp === 0) return;
    const band = bandOf(xp);
    const key = `${board} ${band}`;
    changes.set(key, { board, band, size: (changes.get(key)?.size ?? 0) + step });
  };
  for (const score of before) count(score, -1);
  for (const score of after) count(score, 1);
  const rows = [...changes.values()]
    .filter(change => change.size !== 0)
    .sort((a, b) => compareText(a.board, b.board) || a.band - b.band);
  if (rows.length > 0) await resizeStatement(tx).execute(rowSetParameter(scoreBands, rows));
}
