import fc from 'fast-check';
import {
  applyWork,
  beginSession,
  localDate,
  MINUTE,
  NO_PROGRESS,
  recordAnswer,
  recordSeconds,
  SECOND,
} from '../src/progress';

/** Noon UTC on a Monday. */
export const NOON = Date.UTC(2027, 0, 4, 12);

const uuidOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const right = (surah: number, ayah: number) => ({
  surah,
  ayah,
  type: 'fill_gap' as const,
  correct: true,
  mistakes: [],
});

export const wrong = (surah: number, ayah: number, wordIndexes = [0], given = 'قَالَ') => ({
  ...right(surah, ayah),
  correct: false,
  mistakes: wordIndexes.map(wordIndex => ({ wordIndex, expected: 'قُلْ', given })),
});

let made = 0;

/** A session as the app records it: its seconds from `at` on, then its answers. */
export function sessionOf({
  at = NOON,
  seconds = 0,
  outcomes = [],
  kind = 'revision',
  goalMin = 10,
  zone = 'UTC',
  first = true,
  last = true,
  id = uuidOf(++made),
}) {
  const moment = { at: at + seconds * SECOND, goalMin, dateAt: time => localDate(time, zone) };
  return outcomes.reduce(
    (session, outcome, place) =>
      recordAnswer(
        session,
        outcome,
        { first: first && place === 0, last: last && place === outcomes.length - 1 },
        moment,
      ),
    recordSeconds(beginSession(id, { id, kind }, at), seconds, moment),
  );
}

export const markOf = (scopes, markedAt = NOON, known = true) => ({
  id: uuidOf(++made),
  scopes,
  known,
  markedAt,
});

export const replay = (sessions, marks = []) => applyWork(NO_PROGRESS, { sessions, marks });

export const anyOutcome = fc
  .tuple(fc.integer({ min: 1, max: 4 }), fc.oneof(fc.constant([]), fc.subarray([0, 1])))
  .map(([ayah, missed]) => (missed.length > 0 ? wrong(112, ayah, missed) : right(112, ayah)));

export const anySession = fc
  .record({
    at: fc.integer({ min: 0, max: 24 }).map(step => NOON + step * 237 * MINUTE),
    seconds: fc.integer({ min: 0, max: 700 }),
    outcomes: fc.array(anyOutcome, { maxLength: 8 }),
    kind: fc.constantFrom('lesson', 'revision'),
    goalMin: fc.constantFrom(5, 10, 20),
    zone: fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Los_Angeles'),
    last: fc.boolean(),
  })
  .map(sessionOf);
