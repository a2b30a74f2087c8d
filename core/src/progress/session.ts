import type { VerseRef } from '../quran/structure';
import { SECOND, type LocalDate } from './calendar';

export const LEVELS = ['beginner', 'intermediate', 'maintaining'] as const;
export const EXERCISE_TYPES = ['fill_gap', 'complete_verse'] as const;
export const SESSION_KINDS = ['lesson', 'revision'] as const;

export type Level = (typeof LEVELS)[number];
export type ExerciseType = (typeof EXERCISE_TYPES)[number];
export type SessionKind = (typeof SESSION_KINDS)[number];

export const MAX_SESSION_ANSWERS = 1000;
export const MAX_SESSION_DATES = 8;
const MAX_WORD_LENGTH = 64;

export interface WordMistake {
  wordIndex: number;
  expected: string;
  given: string;
}

/** How one question went. It is right only if it holds no mistake. */
export interface Outcome extends VerseRef {
  type: ExerciseType;
  correct: boolean;
  mistakes: WordMistake[];
}

export interface Answer extends Outcome {
  answeredAt: number;
  date: LocalDate;
}

/** A session's active time on one local date, and the goal in force when that time ended. */
export interface DaySlice {
  date: LocalDate;
  seconds: number;
  goalMin: number;
  until: number;
}

/**
 * The one recorded fact: a sitting of study. A lesson left half-way and taken up again makes
 * several sessions with one `runId`, of which one holds the first answer and one the last.
 */
export interface Session {
  id: string;
  runId: string;
  kind: SessionKind;
  startsRun: boolean;
  endsRun: boolean;
  startedAt: number;
  endedAt: number;
  days: DaySlice[];
  answers: Answer[];
}

/** What the device knows at the moment it records something. */
export interface Moment {
  at: number;
  goalMin: number;
  dateAt: (at: number) => LocalDate;
}

export function beginSession(
  id: string,
  run: { id: string; kind: SessionKind },
  at: number,
): Session {
  return {
    id,
    runId: run.id,
    kind: run.kind,
    startsRun: false,
    endsRun: false,
    startedAt: at,
    endedAt: at,
    days: [],
    answers: [],
  };
}

export const sessionSeconds = (session: Pick<Session, 'days'>): number =>
  session.days.reduce((sum, slice) => sum + slice.seconds, 0);

/** The share of right answers, or 0 where there are none. */
export const accuracyOf = (outcomes: readonly Outcome[]): number =>
  outcomes.filter(outcome => outcome.correct).length / Math.max(1, outcomes.length);

export function withSlice(days: readonly DaySlice[], slice: DaySlice): DaySlice[] {
  const earlier = days.find(day => day.date === slice.date)?.seconds ?? 0;
  return [
    ...days.filter(day => day.date !== slice.date),
    { ...slice, seconds: earlier + slice.seconds },
  ];
}

/** Adds the active seconds that ended at the moment, each to the local date it fell on. */
export function recordSeconds(session: Session, seconds: number, moment: Moment): Session {
  // Seconds come from a monotonic clock, so they stand even if the wall clock says less passed.
  const earliestEnd = session.startedAt + (sessionSeconds(session) + seconds) * SECOND;
  const endedAt = Math.max(session.endedAt, moment.at, earliestEnd);
  let { days } = session;
  for (let left = seconds; left > 0; left--) {
    const from = endedAt - left * SECOND;
    const date = moment.dateAt(from);
    days = withSlice(days, { date, seconds: 1, goalMin: moment.goalMin, until: from + SECOND });
  }
  return { ...session, days, endedAt };
}

/** Cuts typed text down to what every database can hold, so no answer can block a sync. */
export const storableWord = (text: string): string =>
  text.slice(0, MAX_WORD_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '');

export function recordAnswer(
  session: Session,
  { surah, ayah, type, correct, mistakes }: Outcome,
  place: { first: boolean; last: boolean },
  moment: Moment,
): Session {
  const answeredAt = Math.max(session.endedAt, moment.at);
  const date = moment.dateAt(answeredAt);
  const stored = mistakes.map(({ wordIndex, expected, given }) => ({
    wordIndex,
    expected,
    given: storableWord(given),
  }));
  return {
    ...session,
    startsRun: session.startsRun || place.first,
    endsRun: place.last,
    endedAt: answeredAt,
    days: withSlice(session.days, { date, seconds: 0, goalMin: moment.goalMin, until: answeredAt }),
    answers: [
      ...session.answers,
      { surah, ayah, type, correct, mistakes: stored, answeredAt, date },
    ],
  };
}
