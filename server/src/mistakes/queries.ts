import { MISTAKES_A_PAGE } from '@ayah-grove/core/endpoints';
import { newestFirst, RECENT_MISTAKES, type Mistake } from '@ayah-grove/core/progress';
import type { VerseRef } from '@ayah-grove/core/structure';
import { and, desc, eq, gt, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database';
import { mistakes } from './tables';

const { surah, ayah, wordIndex, expected, given, type, createdAt } = mistakes;

/** The newest `count`, and any made at the same instant as the last of them. */
async function newest(db: Db, condition: SQL | undefined, count: number): Promise<Mistake[]> {
  const lastInstant = db
    .select({ createdAt })
    .from(mistakes)
    .where(condition)
    .orderBy(desc(createdAt))
    .offset(count - 1)
    .limit(1);
  return newestFirst(
    await db
      .select({ surah, ayah, wordIndex, expected, given, type, createdAt })
      .from(mistakes)
      .where(and(condition, gte(createdAt, sql`coalesce(${lastInstant}, '-infinity')`))),
  );
}

export const mistakesSince = (db: Db, userId: string, cursor: number): Promise<Mistake[]> =>
  newest(db, and(eq(mistakes.userId, userId), gt(mistakes.revision, cursor)), RECENT_MISTAKES);

export async function pageOfMistakes(
  db: Db,
  userId: string,
  verse: VerseRef,
  { from, before }: { from: number; before: number | undefined },
): Promise<{ mistakes: Mistake[]; more: boolean }> {
  const madeBefore = (at: number | undefined) =>
    and(
      eq(mistakes.userId, userId),
      eq(surah, verse.surah),
      eq(ayah, verse.ayah),
      gte(createdAt, from),
      at === undefined ? undefined : lt(createdAt, at),
    );
  const page = await newest(db, madeBefore(before), MISTAKES_A_PAGE);
  const last = page[MISTAKES_A_PAGE - 1];
  const older = last
    ? await db.select({ createdAt }).from(mistakes).where(madeBefore(last.createdAt)).limit(1)
    : [];
  return { mistakes: page, more: older.length > 0 };
}
