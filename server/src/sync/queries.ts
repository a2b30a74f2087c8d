import type {
  DayActivity,
  DayShare,
  KnownMark,
  LocalDate,
  Plan,
  Session,
  VerseProgress,
} from '@ayah-grove/core/progress';
import { and, eq, gt, gte, inArray, or, sql, type SQL } from 'drizzle-orm';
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

/** The stored sessions that share an id or a run with an uploaded one. */
export async function relatedSessions(
  db: Db,
  userId: string,
  uploaded: readonly Session[],
): Promise<Pick<Session, 'id' | 'runId' | 'startsRun' | 'endsRun'>[]> {
  if (uploaded.length === 0) return [];
  const { id, runId, startsRun, endsRun } = sessions;
  const ids = uploaded.map(session => session.id);
  const runIds = uploaded.map(session => session.runId);
  return db
    .select({ id, runId, startsRun, endsRun })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), or(inArray(id, ids), inArray(runId, runIds))));
}

const versesWhere = (db: Db, userId: string, condition: SQL): Promise<StoredVerse[]> =>
  db
    .select()
    .from(verseProgress)
    .where(and(eq(verseProgress.userId, userId), condition));

export const versesById = async (db: Db, userId: string, ids: number[]): Promise<StoredVerse[]> =>
  ids.length === 0 ? [] : versesWhere(db, userId, inArray(verseProgress.verseId, ids));

export const versesFirstAnsweredFrom = (
  db: Db,
  userId: string,
  at: number,
): Promise<StoredVerse[]> => versesWhere(db, userId, gte(verseProgress.firstAnsweredAt, at));

export const versesSince = (db: Db, userId: string, cursor: number): Promise<StoredVerse[]> =>
  versesWhere(db, userId, gt(verseProgress.revision, cursor));

export async function attemptsAt(db: Db, userId: string, verseIds: number[]): Promise<Attempt[]> {
  if (verseIds.length === 0) return [];
  const { verseId, sessionId, position, answeredAt, correct, missedWords } = exerciseAttempts;
  return db
    .select({ verseId, sessionId, position, answeredAt, correct, missedWords })
    .from(exerciseAttempts)
    .where(and(eq(exerciseAttempts.userId, userId), inArray(verseId, verseIds)));
}

export async function sharesOn(db: Db, userId: string, dates: LocalDate[]): Promise<DayShare[]> {
  if (dates.length === 0) return [];
  return db
    .select()
    .from(dayShares)
    .where(and(eq(dayShares.userId, userId), inArray(dayShares.date, dates)));
}

export async function metDates(db: Db, userId: string): Promise<LocalDate[]> {
  const [all] = await db
    .select({ dates: sql<LocalDate[] | null>`json_agg(${dailyActivity.date})` })
    .from(dailyActivity)
    .where(and(eq(dailyActivity.userId, userId), eq(dailyActivity.goalMet, true)));
  return all?.dates ?? [];
}

export function daysSince(db: Db, userId: string, cursor: number): Promise<DayActivity[]> {
  const { date, seconds, xp, lessons, metAt } = dailyActivity;
  return db
    .select({ date, seconds, xp, lessons, metAt })
    .from(dailyActivity)
    .where(and(eq(dailyActivity.userId, userId), gt(dailyActivity.revision, cursor)))
    .orderBy(date);
}

export function marksSince(db: Db, userId: string, cursor: number): Promise<KnownMark[]> {
  const { id, scopes, known, markedAt } = knownMarks;
  return db
    .select({ id, scopes, known, markedAt })
    .from(knownMarks)
    .where(and(eq(knownMarks.userId, userId), gt(knownMarks.revision, cursor)));
}

export function plansSince(db: Db, userId: string, cursor: number): Promise<Plan[]> {
  const { scopeType, scopeNumber, openedAt } = lessonPlans;
  return db
    .select({ scope: { type: scopeType, number: scopeNumber }, openedAt })
    .from(lessonPlans)
    .where(and(eq(lessonPlans.userId, userId), gt(lessonPlans.revision, cursor)));
}
