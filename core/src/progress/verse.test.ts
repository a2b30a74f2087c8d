import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { markOf, NOON, replay, right, sessionOf, wrong } from '../../test/study';
import { DAY, everyVerse, HOUR, revisionCounts, scopeStanding, verseProgress, weaknessOf } from '.';

const VERSE = { surah: 112, ayah: 1 };
const IKHLAS = { type: 'surah', number: 112 };
const QURAN = Array.from({ length: 30 }, (_, place) => ({ type: 'juz', number: place + 1 }));

const after = (results: boolean[]) =>
  verseProgress(
    replay([sessionOf({ outcomes: results.map(ok => (ok ? right : wrong)(112, 1)) })]),
    VERSE,
  );

describe('verse states', () => {
  test.each([
    ['+', 'learning', 3],
    ['++', 'learning', 7],
    ['+++', 'memorised', 14],
    ['++++', 'memorised', 30],
    ['++++++', 'memorised', 30],
    ['-', 'weak', 1],
    ['+++-', 'weak', 1],
    ['-++', 'weak', 7],
    ['-+++', 'memorised', 14],
  ])('%s leaves a verse %s and due in %i days', (answers, state, days) => {
    expect(after([...answers].map(sign => sign === '+'))).toMatchObject({
      state,
      nextDueAt: NOON + days * DAY,
    });
  });

  test('a verse is memorised exactly when its last three answers were right', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { minLength: 1 }), results => {
        const holds = results.length >= 3 && results.slice(-3).every(Boolean);
        const otherwise = results.includes(false) ? 'weak' : 'learning';
        expect(after(results).state).toBe(holds ? 'memorised' : otherwise);
      }),
      { seed: 1 },
    );
  });

  test('each wrong gap is a mistake at its word', () => {
    const progress = replay([sessionOf({ outcomes: [wrong(112, 1, [1, 3]), wrong(112, 1, [3])] })]);
    expect(verseProgress(progress, VERSE)).toMatchObject({
      mistakeCount: 3,
      wordMisses: [0, 1, 0, 2],
    });
  });

  test('weakness halves every 14 days, by fractions of a day, and outlasts recovery', () => {
    const verse = after([false, false, true, true, true]);
    expect(weaknessOf(verse, NOON)).toBe(2);
    expect(weaknessOf(verse, NOON + 12 * HOUR)).toBeCloseTo(1.9511, 4);
    expect(weaknessOf(verse, NOON + 28 * DAY)).toBe(0.5);
    expect(weaknessOf(verse, NOON - DAY)).toBe(2);
  });
});

describe('"I already know this"', () => {
  test('starts untouched verses as memorised and earns nothing', () => {
    const progress = replay(
      [sessionOf({ outcomes: [wrong(112, 2)] })],
      [markOf([IKHLAS], NOON + HOUR)],
    );
    expect(verseProgress(progress, VERSE)).toMatchObject({ state: 'memorised', correctStreak: 3 });
    expect(scopeStanding(progress, IKHLAS)).toMatchObject({ memorised: 3, weak: 1, onlyMarked: 3 });
    expect(progress.totalXp).toBe(0);
  });

  test('spreads the whole Quran over 30 days in mushaf order, starting at once', () => {
    const progress = replay([], [markOf([IKHLAS, ...QURAN.toReversed()])]);
    const due = everyVerse(progress).map(verse => verse.nextDueAt);
    expect(due).toEqual(due.toSorted((a, b) => a - b));
    expect(revisionCounts(progress, NOON).due).toBe(208);
    expect(revisionCounts(progress, NOON + 28 * DAY).due).toBe(6029);
    expect(revisionCounts(progress, NOON + 29 * DAY).due).toBe(6236);
  });

  test('marking again does not put revision off', () => {
    const progress = replay([], [markOf([IKHLAS]), markOf(QURAN, NOON + DAY)]);
    expect(verseProgress(progress, VERSE).nextDueAt).toBe(NOON);
  });

  test('is undone only for verses not answered since', () => {
    const progress = replay(
      [sessionOf({ at: NOON + HOUR, outcomes: [right(112, 1)] })],
      [markOf([IKHLAS], NOON + DAY, false), markOf([IKHLAS])],
    );
    expect(verseProgress(progress, VERSE)).toMatchObject({ state: 'memorised', correctStreak: 4 });
    expect(scopeStanding(progress, IKHLAS)).toMatchObject({ memorised: 1, new: 3 });
  });
});
