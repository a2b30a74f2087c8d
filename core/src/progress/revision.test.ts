import { describe, expect, test } from 'vitest';
import { markOf, NOON, replay, right, sessionOf, wrong } from '../../test/study';
import {
  DAY,
  historyStart,
  insightsOf,
  isRecovered,
  mistakeTotals,
  revisionQueue,
  timedRevision,
  verseHistory,
  verseProgress,
  weaknessOf,
  weakRevision,
} from '.';

const times = (count: number, outcome) => new Array(count).fill(outcome);
const names = verses => verses.map(({ surah, ayah }) => `${surah}:${ayah}`);

describe('Insights', () => {
  test('a still-weak verse is revised before a recovered one with a higher score', () => {
    const outcomes = [...times(5, wrong(93, 3)), ...times(3, right(93, 3)), wrong(93, 4)];
    const progress = replay([sessionOf({ outcomes })]);
    const now = NOON + 15 * DAY;
    expect(names(weakRevision(progress, now))).toEqual(['93:4', '93:3']);
    expect(weaknessOf(verseProgress(progress, { surah: 93, ayah: 4 }), now)).toBeCloseTo(0.48);
    const listed = insightsOf(progress, now, 0);
    expect(listed).toMatchObject([{ verse: { ayah: 3 }, score: expect.closeTo(2.38) }]);
    expect(isRecovered(listed[0].verse)).toBe(true);
  });

  test('lists a verse only while its score is strictly above 0.5', () => {
    const progress = replay([sessionOf({ outcomes: [wrong(1, 2)] })]);
    expect(insightsOf(progress, NOON + 14 * DAY - 1000, 0)).toHaveLength(1);
    expect(insightsOf(progress, NOON + 14 * DAY, 0)).toHaveLength(0);
  });

  test('shows a free user seven days, scored by every mistake', () => {
    const now = NOON + 8 * DAY;
    const progress = replay([
      sessionOf({ outcomes: [wrong(1, 2, [0, 1]), wrong(1, 3)] }),
      sessionOf({ at: now, outcomes: [wrong(1, 2, [3])] }),
    ]);
    const since = historyStart(now, false);
    const verse = { surah: 1, ayah: 2 };
    expect(insightsOf(progress, now, since)).toMatchObject([{ verse, score: 3 }]);
    expect(mistakeTotals(progress, since)).toEqual({ ever: 4, hidden: 3 });
    expect(verseHistory(progress, verse, since)).toMatchObject({
      count: 1,
      hidden: 2,
      wordMisses: [0, 0, 0, 1],
    });
    expect(verseHistory(progress, verse, historyStart(now, true))).toMatchObject({
      count: 3,
      hidden: 0,
    });
  });
});

test('a week of more mistakes than a phone keeps is not called older than a week', () => {
  const progress = replay([
    sessionOf({ outcomes: [wrong(1, 2)] }),
    sessionOf({ at: NOON + DAY, outcomes: times(500, wrong(1, 1, [0, 1, 2, 3])) }),
  ]);
  const since = historyStart(NOON + DAY, false);
  expect(mistakeTotals(progress, since)).toEqual({ ever: 2001, hidden: 0 });
  expect(verseHistory(progress, { surah: 1, ayah: 2 }, since).count).toBe(1);
});

describe('the revision queue', () => {
  test('holds weak verses, then newly memorised ones, then due ones oldest first', () => {
    const progress = replay([
      sessionOf({ at: NOON - 9 * DAY, outcomes: [right(100, 2), right(100, 1)] }),
      sessionOf({ at: NOON - 5 * DAY, outcomes: [right(2, 1)] }),
      sessionOf({
        outcomes: [
          ...times(3, right(112, 1)),
          wrong(113, 1),
          ...times(2, wrong(114, 1)),
          right(1, 1),
        ],
      }),
    ]);
    expect(names(revisionQueue(progress, NOON + DAY))).toEqual([
      '114:1',
      '113:1',
      '112:1',
      '100:1',
      '100:2',
      '2:1',
    ]);
  });

  test('brings a newly memorised verse back after 1, 3 and 7 days, and then monthly', () => {
    const sessions = [sessionOf({ outcomes: times(3, right(112, 1)) })];
    const asked = [];
    for (let day = 0; day <= 40; day++) {
      const at = NOON + day * DAY;
      if (revisionQueue(replay(sessions), at).length === 0) continue;
      asked.push(day);
      sessions.push(sessionOf({ at, outcomes: [right(112, 1)] }));
    }
    expect(asked).toEqual([1, 3, 7, 37]);
  });

  test('gives a verse marked as known no such follow-up', () => {
    const progress = replay(
      [sessionOf({ outcomes: [right(108, 1)] })],
      [markOf([{ type: 'surah', number: 108 }])],
    );
    expect(revisionQueue(progress, NOON + 8 * DAY)).toEqual([]);
  });

  test('asks as often as the verse needs, aiming at the most missed word', () => {
    const progress = replay([
      sessionOf({ outcomes: [wrong(1, 7, [1, 4]), wrong(1, 7, [4]), right(1, 7)] }),
    ]);
    expect(weakRevision(progress, NOON)).toEqual([
      { surah: 1, ayah: 7, asks: 2, missedWords: [4, 1] },
    ]);
  });

  test('takes ten weak verses at most, and fits due ones to the minutes', () => {
    const progress = replay([
      sessionOf({ outcomes: Array.from({ length: 30 }, (_, place) => wrong(2, place + 1)) }),
    ]);
    expect(weakRevision(progress, NOON)).toHaveLength(10);
    expect(timedRevision(progress, NOON, 5, () => 25)).toHaveLength(12);
    expect(timedRevision(progress, NOON, 2, () => 500)).toHaveLength(1);
  });
});
