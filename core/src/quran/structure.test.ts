import { expect, test } from 'vitest';
import {
  endsRuku,
  juzOf,
  refOf,
  scopeSpan,
  verseCount,
  verseExists,
  verseId,
  wordCount,
} from './structure';
import { ALL_VERSES } from './test/verses';

test('ids run through the 6,236 verses in mushaf order', () => {
  expect(ALL_VERSES.map(verseId)).toEqual([...Array(6236).keys()]);
  expect(refOf(7)).toEqual({ surah: 2, ayah: 1 });
  expect(refOf(6235)).toEqual({ surah: 114, ayah: 6 });
  expect(() => refOf(6236)).toThrow(RangeError);
});

test.each([
  [0, 1],
  [115, 1],
  [1, 0],
  [1, 8],
  [114, 7],
  [1.5, 1],
  [2, 1.5],
  [-1, 1],
  [NaN, 1],
])('there is no verse %s:%s', (surah, ayah) => {
  expect(verseExists(surah, ayah)).toBe(false);
});

test('word counts agree with the text', () => {
  expect(
    ALL_VERSES.filter(({ surah, ayah, words }) => wordCount(surah, ayah) !== words.length),
  ).toEqual([]);
  expect(wordCount(2, 282)).toBe(128);
});

test('a juz may start inside a surah', () => {
  expect([141, 142].map(ayah => juzOf({ surah: 2, ayah }))).toEqual([1, 2]);
  expect(scopeSpan({ type: 'juz', number: 30 })).toEqual({
    first: verseId({ surah: 78, ayah: 1 }),
    last: 6235,
  });
  expect(() => scopeSpan({ type: 'juz', number: 31 })).toThrow('There is no juz 31');
});

test('there are 556 rukus, and each surah ends one', () => {
  const ends = ALL_VERSES.filter(endsRuku);
  expect(ends).toHaveLength(556);
  expect(ends.filter(({ surah, ayah }) => ayah === verseCount(surah))).toHaveLength(114);
});
