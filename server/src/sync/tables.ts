import { EXERCISE_TYPES, SESSION_KINDS, VERSE_STATES } from '@ayah-grove/core/progress';
import type { Scope } from '@ayah-grove/core/structure';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef } from '../accounts/tables';
import { instant } from '../database/columns';

export const sessionKind = pgEnum('session_kind', SESSION_KINDS);
export const exerciseType = pgEnum('exercise_type', EXERCISE_TYPES);
export const verseState = pgEnum('verse_state', VERSE_STATES);
export const scopeType = pgEnum('scope_type', ['surah', 'juz']);

// The facts. A phone chooses their ids, so each is unique only among one user's.

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().notNull(),
    userId: userRef(),
    runId: uuid().notNull(),
    kind: sessionKind().notNull(),
    startsRun: boolean().notNull(),
    endsRun: boolean().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    minutes: integer().notNull(),
    xpEarned: integer().notNull(),
    accuracy: doublePrecision().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('sessions_run').on(table.runId),
  ],
);

export const exerciseAttempts = pgTable(
  'exercise_attempts',
  {
    id: uuid().notNull(),
    // Deleted with the user at one stroke. Cascading session by session takes quadratic time.
    userId: userRef(),
    sessionId: uuid().notNull(),
    answeredAt: instant().notNull(),
    date: date().notNull(),
    type: exerciseType().notNull(),
    /** Its place among the session's answers. */
    position: smallint().notNull(),
    verseId: smallint().notNull(),
    surah: smallint().notNull(),
    ayah: smallint().notNull(),
    correct: boolean().notNull(),
    /** The word index of each mistake, which is all that replaying a verse needs of them. */
    missedWords: smallint().array().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.sessionId, table.position] }),
    index('exercise_attempts_verse').on(table.userId, table.verseId),
  ],
);

/** What each session adds to each local date. */
export const dayShares = pgTable(
  'day_shares',
  {
    userId: userRef(),
    date: date().notNull(),
    sessionId: uuid().notNull(),
    seconds: integer().notNull(),
    goalMin: integer().notNull(),
    until: instant().notNull(),
    xp: integer().notNull(),
    lessons: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.date, table.sessionId] })],
);

// What phones pull. Each row carries the user's revision that last changed it.

export const knownMarks = pgTable(
  'known_marks',
  {
    id: uuid().notNull(),
    userId: userRef(),
    scopes: jsonb().$type<Scope[]>().notNull(),
    known: boolean().notNull(),
    markedAt: instant().notNull(),
    revision: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

export const lessonPlans = pgTable(
  'lesson_plans',
  {
    id: uuid().primaryKey(),
    userId: userRef(),
    scopeType: scopeType().notNull(),
    scopeNumber: integer().notNull(),
    createdAt: instant().notNull(),
    openedAt: instant().notNull(),
    revision: integer().notNull(),
  },
  table => [unique('lesson_plans_scope').on(table.userId, table.scopeType, table.scopeNumber)],
);

/** Only answered verses have a row. The rest follow from the marks. */
export const verseProgress = pgTable(
  'verse_progress',
  {
    userId: userRef(),
    verseId: smallint().notNull(),
    surah: smallint().notNull(),
    ayah: smallint().notNull(),
    state: verseState().notNull(),
    correctStreak: integer().notNull(),
    mistakeCount: integer().notNull(),
    wordMisses: integer().array().notNull(),
    /** As of `lastReviewedAt`. It decays, so the app computes it afresh. */
    weaknessScore: doublePrecision().notNull(),
    firstAnsweredAt: instant().notNull(),
    lastReviewedAt: instant(),
    lastMistakeAt: instant(),
    memorisedAt: instant(),
    nextDueAt: instant(),
    revision: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.verseId] }),
    index('verse_progress_revision').on(table.userId, table.revision),
  ],
);

export const dailyActivity = pgTable(
  'daily_activity',
  {
    userId: userRef(),
    date: date().notNull(),
    seconds: bigint({ mode: 'number' }).notNull(),
    minutes: integer().notNull(),
    xp: integer().notNull(),
    lessons: integer().notNull(),
    goalMet: boolean().notNull(),
    metAt: instant(),
    revision: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('daily_activity_revision').on(table.userId, table.revision),
  ],
);
