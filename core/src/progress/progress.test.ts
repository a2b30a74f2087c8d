import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anySession, markOf, NOON, replay, right, sessionOf, wrong } from '../../test/study';
import { checkSession } from '../contract';
import {
  applyWork,
  DAY,
  HOUR,
  isLessonFinished,
  lessonsLeft,
  MINUTE,
  newestMistakes,
  NO_PROGRESS,
  redate,
  sessionSeconds,
  verseProgress,
} from '.';

const anySessions = fc.array(anySession, { maxLength: 8 });
const QUICK = { seed: 3, numRuns: 40 };

describe('XP', () => {
  const outcomes = [right(112, 1), wrong(112, 2), right(112, 3)];

  test('only a completed lesson earns the 20', () => {
    expect(replay([sessionOf({ outcomes, kind: 'lesson' })]).totalXp).toBe(40);
    expect(replay([sessionOf({ outcomes, kind: 'lesson', last: false })]).totalXp).toBe(20);
    expect(replay([sessionOf({ outcomes, kind: 'revision' })]).totalXp).toBe(20);
  });

  test('is 10 an answer, 20 a lesson and 30 a met day', () => {
    fc.assert(
      fc.property(anySessions, sessions => {
        const { totalXp, days } = replay(sessions);
        const answers = sessions
          .flatMap(session => session.answers)
          .filter(answer => answer.correct);
        const lessons = sessions.filter(session => session.kind === 'lesson' && session.endsRun);
        const met = days.filter(day => day.metAt !== null);
        expect(totalXp).toBe(10 * answers.length + 20 * lessons.length + 30 * met.length);
      }),
      QUICK,
    );
  });
});

describe('replay', () => {
  test('gives the same result in any order', () => {
    fc.assert(
      fc.property(anySessions, sessions => {
        expect(replay(sessions.toReversed())).toEqual(replay(sessions));
      }),
      QUICK,
    );
  });

  test('never takes a met day away', () => {
    const metDates = sessions =>
      replay(sessions).days.flatMap(day => (day.metAt ? [day.date] : []));
    fc.assert(
      fc.property(anySessions, anySession, (sessions, late) => {
        expect(metDates([...sessions, late])).toEqual(expect.arrayContaining(metDates(sessions)));
      }),
      QUICK,
    );
  });

  test("equals laying one device's sessions on one by one", () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(anySession, { selector: session => session.startedAt }),
        sessions => {
          const stepwise = sessions
            .toSorted((a, b) => a.startedAt - b.startedAt)
            .reduce(
              (progress, session) => applyWork(progress, { sessions: [session] }),
              NO_PROGRESS,
            );
          expect(stepwise).toEqual(replay(sessions));
        },
      ),
      QUICK,
    );
  });

  test('keeps the mistakes of one instant together', () => {
    const { mistakes } = replay(
      [0, 1, 2].map(hour =>
        sessionOf({ at: NOON + hour * HOUR, outcomes: [wrong(112, 1, [0, 1])] }),
      ),
    );
    expect(newestMistakes(mistakes, 3)).toEqual(mistakes.slice(0, 4));
  });
});

describe('lessons', () => {
  const lesson = { kind: 'lesson', outcomes: [right(112, 1)], last: false };

  test('count towards the free three at their first answer, once', () => {
    const progress = replay([
      sessionOf({ kind: 'lesson', seconds: 60 }),
      sessionOf(lesson),
      sessionOf({ ...lesson, first: false }),
      sessionOf({ ...lesson, kind: 'revision' }),
    ]);
    expect(lessonsLeft(progress, '2027-01-04', false)).toBe(2);
    expect(lessonsLeft(progress, '2027-01-05', false)).toBe(3);
    expect(lessonsLeft(progress, '2027-01-04', true)).toBe(Infinity);
  });

  test('are finished once every verse is memorised or weak', () => {
    const round = [right(103, 1), right(103, 2), wrong(103, 3)];
    const finishedAfter = outcomes =>
      isLessonFinished(replay([sessionOf({ outcomes })]), { surah: 103, from: 1, to: 3 });
    expect(finishedAfter([...round, ...round])).toBe(false);
    expect(finishedAfter([...round, ...round, ...round])).toBe(true);
  });
});

describe('work from the future', () => {
  const NEXT_YEAR = NOON + 365 * DAY;
  const moved = (sessions, marks = []) =>
    redate({ sessions, marks, plans: [] }, NOON, 'Pacific/Auckland');

  test('ends at its receipt, on the local date of that moment', () => {
    const [session] = moved([
      sessionOf({ at: NEXT_YEAR, seconds: 600, outcomes: [right(112, 1)] }),
    ]).sessions;
    expect(session).toMatchObject({
      startedAt: NOON - 10 * MINUTE,
      endedAt: NOON,
      days: [{ date: '2027-01-05', seconds: 600 }],
      answers: [{ answeredAt: NOON, date: '2027-01-05' }],
    });
  });

  test('keeps its order', () => {
    const { sessions, marks } = moved(
      [
        sessionOf({ at: NEXT_YEAR + HOUR, seconds: 90, outcomes: [right(112, 1), right(112, 2)] }),
        sessionOf({ at: NEXT_YEAR, seconds: 9, outcomes: [wrong(112, 1)] }),
      ],
      [markOf([{ type: 'surah', number: 112 }], NEXT_YEAR - HOUR)],
    );
    const streaks = [1, 2].map(
      ayah => verseProgress(replay(sessions, marks), { surah: 112, ayah }).correctStreak,
    );
    expect(streaks).toEqual([1, 4]);
  });

  test('loses nothing, stays valid and is moved only once', () => {
    fc.assert(
      fc.property(anySessions, sessions => {
        const once = moved(sessions).sessions;
        expect(once.map(sessionSeconds)).toEqual(sessions.map(sessionSeconds));
        expect(once.map(checkSession)).toEqual(once.map(session => ({ session })));
        expect(moved(once).sessions).toEqual(once);
      }),
      QUICK,
    );
  });
});
