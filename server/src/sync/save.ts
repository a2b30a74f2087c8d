import { randomUUID } from 'node:crypto';
import {
  accuracyOf,
  earningsOf,
  memoise,
  sessionSeconds,
  sharesOf,
  sumXp,
  weaknessOf,
  wholeMinutes,
  type Mistake,
  type Work,
} from '@ayah-grove/core/progress';
import { verseId } from '@ayah-grove/core/structure';
import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { users, type User } from '../accounts/tables';
import type { Db } from '../database/database';
import { rowSet, rowSetParameter, wholeRow } from '../database/rowSet';
import { moveBetweenBands } from '../leaderboard/bands';
import { scoreGains } from '../leaderboard/boards';
import { scores } from '../leaderboard/tables';
import { mistakes } from '../mistakes/tables';
import type { DayChanges } from './days';
import type { StoredVerse } from './queries';
import {
  dailyActivity,
  dayShares,
  exerciseAttempts,
  knownMarks,
  lessonPlans,
  sessions,
  verseProgress,
} from './tables';
import { attemptsOf } from './verses';

/** New work, with everything that follows from it. */
export interface Revision extends Work, DayChanges {
  revision: number;
  verses: StoredVerse[];
  mistakes: Mistake[];
}

/** One prepared statement writes every table, so a sync pays for one round trip rather than ten. */
const saveStatement = memoise((tx: Db) => {
  const insert = (table: PgTable) => tx.insert(table).select(rowSet(table));
  const upsert = (table: PgTable, target: PgColumn[], set = wholeRow(table)) =>
    insert(table).onConflictDoUpdate({ target, set });
  const given = (field: keyof User) => sql`${sql.placeholder(field)}`;
  const totals = {
    revision: given('revision'),
    totalXp: given('totalXp'),
    currentStreak: given('currentStreak'),
    longestStreak: given('longestStreak'),
    lastActiveDate: given('lastActiveDate'),
  };
  const writes = [
    tx
      .update(users)
      .set(totals)
      .where(eq(users.id, given('id'))),
    insert(sessions),
    insert(exerciseAttempts),
    insert(dayShares),
    insert(mistakes),
    insert(knownMarks),
    upsert(verseProgress, [verseProgress.userId, verseProgress.verseId]),
    upsert(dailyActivity, [dailyActivity.userId, dailyActivity.date]),
    upsert(lessonPlans, [lessonPlans.userId, lessonPlans.scopeType, lessonPlans.scopeNumber], {
      openedAt: sql`excluded.opened_at`,
      revision: sql`excluded.revision`,
    }),
  ];
  return tx
    .with(...writes.map((write, place) => tx.$with(`write_${place}`).as(write)))
    .insert(scores)
    .select(rowSet(scores))
    .onConflictDoUpdate({
      target: [scores.userId, scores.board],
      set: { xp: sql`${scores.xp} + excluded.xp` },
    })
    .returning()
    .prepare('save_revision');
});

function factRows(userId: string, change: Revision) {
  const { revision } = change;
  const sessionRows = change.sessions.map(session => {
    const { answers, days, ...fields } = session;
    return {
      ...fields,
      userId,
      minutes: wholeMinutes(sessionSeconds({ days })),
      xpEarned: sumXp(earningsOf(session)),
      accuracy: accuracyOf(answers),
    };
  });
  const attemptRows = change.sessions
    .flatMap(attemptsOf)
    .map(attempt => ({ ...attempt, id: randomUUID(), userId }));
  const shareRows = change.sessions.flatMap(sharesOf).map(share => ({ ...share, userId }));
  const mistakeRows = change.mistakes.map(made => ({
    ...made,
    id: randomUUID(),
    userId,
    revision,
  }));
  const markRows = change.marks.map(mark => ({ ...mark, userId, revision }));
  const planRows = change.plans.map(({ scope, openedAt }) => ({
    id: randomUUID(),
    userId,
    scopeType: scope.type,
    scopeNumber: scope.number,
    createdAt: openedAt,
    openedAt,
    revision,
  }));
  return {
    ...rowSetParameter(sessions, sessionRows),
    ...rowSetParameter(exerciseAttempts, attemptRows),
    ...rowSetParameter(dayShares, shareRows),
    ...rowSetParameter(mistakes, mistakeRows),
    ...rowSetParameter(knownMarks, markRows),
    ...rowSetParameter(lessonPlans, planRows),
  };
}

function derivedRows(userId: string, { revision, verses, days }: Revision) {
  const verseRows = verses.map(verse => ({
    ...verse,
    userId,
    verseId: verseId(verse),
    weaknessScore: weaknessOf(verse, verse.lastReviewedAt ?? 0),
    revision,
  }));
  const dayRows = days.map(day => ({
    ...day,
    userId,
    minutes: wholeMinutes(day.seconds),
    goalMet: day.metAt !== null,
    revision,
  }));
  return {
    ...rowSetParameter(verseProgress, verseRows),
    ...rowSetParameter(dailyActivity, dayRows),
  };
}

export async function saveRevision(tx: Db, user: User, change: Revision): Promise<void> {
  const gains = scoreGains(user, change.earnings);
  const after = await saveStatement(tx).execute({
    id: user.id,
    revision: change.revision,
    totalXp: change.totalXp,
    ...change.streak,
    ...factRows(user.id, change),
    ...derivedRows(user.id, change),
    ...rowSetParameter(scores, gains),
  });
  const before = after.map(score => ({
    ...score,
    xp: score.xp - sumXp(gains.filter(gain => gain.board === score.board)),
  }));
  await moveBetweenBands(tx, before, after);
}
