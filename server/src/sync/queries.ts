import {
  memoise,
  type DayActivity,
  type DayShare,
  type KnownMark,
  type LocalDate,
  type Plan,
  type Session,
  type VerseProgress,
} from '@ayah-grove/core/progress';
import { and, eq, gt, gte, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import {
  dailyActivity,
  dayShares,
  exerciseAttempts,
  knownMarks,
  lessonPlans,
  sessions,
  verseProgress,
} from './tables';

export interface StoredVerse extends VerseProgress {
  firstAnsweredAt: number;
}

export type Attempt = Pick<
  typeof exerciseAttempts.$inferSelect,
  'verseId' | 'sessionId' | 'position' | 'answeredAt' | 'correct' | 'missedWords'
>;

type Lookup<Key, Row> = (tx: Db, userId: string, key: Key) => Promise<Row[]>;

interface Preparable<Row> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Row[]> };
}

const KEY = sql.placeholder('key');
const amongKeys = (column: PgColumn): SQL => sql`${column} = any(${KEY})`;
const ownRows = (table: { userId: PgColumn }, condition: SQL | undefined) =>
  and(eq(table.userId, sql.placeholder('userId')), condition);

/**
 * A query that Drizzle builds once rather than at every sync. It stays unnamed, so PostgreSQL plans
 * it for each user: a plan kept from a beginner could read a hafiz's whole history.
 */
function lookup<Key, Row>(build: (tx: Db) => Preparable<Row>): Lookup<Key, Row> {
  const statement = memoise((tx: Db) => build(tx).prepare(''));
  return async (tx, userId, key) =>
    Array.isArray(key) && key.length === 0 ? [] : statement(tx).execute({ userId, key });
}

export const sessionsByIdOrRun: Lookup<
  string[],
  Pick<Session, 'id' | 'runId' | 'startsRun' | 'endsRun'>
> = lookup(tx => {
  const { id, runId, startsRun, endsRun } = sessions;
  return tx
    .select({ id, runId, startsRun, endsRun })
    .from(sessions)
    .where(ownRows(sessions, or(amongKeys(id), amongKeys(runId))));
});

export const versesById: Lookup<number[], StoredVerse> = lookup(tx =>
  tx
    .select()
    .from(verseProgress)
    .where(ownRows(verseProgress, amongKeys(verseProgress.verseId))),
);

export function versesFirstAnsweredFrom(
  tx: Db,
  userId: string,
  at: number,
): Promise<{ verseId: number }[]> {
  return tx
    .select({ verseId: verseProgress.verseId })
    .from(verseProgress)
    .where(and(eq(verseProgress.userId, userId), gte(verseProgress.firstAnsweredAt, at)));
}

export const attemptsAt: Lookup<number[], Attempt> = lookup(tx => {
  const { verseId, sessionId, position, answeredAt, correct, missedWords } = exerciseAttempts;
  return tx
    .select({ verseId, sessionId, position, answeredAt, correct, missedWords })
    .from(exerciseAttempts)
    .where(ownRows(exerciseAttempts, amongKeys(verseId)));
});

export const sharesOn: Lookup<LocalDate[], DayShare> = lookup(tx =>
  tx
    .select()
    .from(dayShares)
    .where(ownRows(dayShares, amongKeys(dayShares.date))),
);

/** There can be years of them, so they come as one value rather than a row each. */
export async function metDates(tx: Db, userId: string): Promise<LocalDate[]> {
  const [all] = await tx
    .select({ dates: sql<LocalDate[] | null>`json_agg(${dailyActivity.date})` })
    .from(dailyActivity)
    .where(and(eq(dailyActivity.userId, userId), eq(dailyActivity.goalMet, true)));
  return all?.dates ?? [];
}

const changedSinceKey = (table: { userId: PgColumn; revision: PgColumn }) =>
  ownRows(table, gt(table.revision, KEY));

export const versesSince: Lookup<number, StoredVerse> = lookup(tx =>
  tx.select().from(verseProgress).where(changedSinceKey(verseProgress)),
);

export const daysSince: Lookup<number, DayActivity> = lookup(tx => {
  const { date, seconds, xp, lessons, metAt } = dailyActivity;
  return tx
    .select({ date, seconds, xp, lessons, metAt })
    .from(dailyActivity)
    .where(changedSinceKey(dailyActivity))
    .orderBy(date);
});

export const marksSince: Lookup<number, KnownMark> = lookup(tx => {
  const { id, scopes, known, markedAt } = knownMarks;
  return tx
    .select({ id, scopes, known, markedAt })
    .from(knownMarks)
    .where(changedSinceKey(knownMarks));
});

export const plansSince: Lookup<number, Plan> = lookup(tx => {
  const { scopeType, scopeNumber, openedAt } = lessonPlans;
  return tx
    .select({ scope: { type: scopeType, number: scopeNumber }, openedAt })
    .from(lessonPlans)
    .where(changedSinceKey(lessonPlans));
});
