import { getVerse } from '@ayah-grove/core/quran';
import { expect, test } from 'vitest';
import { excerptAround, sharedExcerpt } from './excerpts';

test('an excerpt holds its word and stays inside the verse', () => {
  expect([0, 4, 8].map(index => excerptAround(getVerse(1, 7), index, 5))).toEqual([
    { from: 0, to: 4 },
    { from: 2, to: 6 },
    { from: 4, to: 8 },
  ]);
  expect(excerptAround(getVerse(103, 1), 0, 5)).toEqual({ from: 0, to: 0 });
});

test('an excerpt ends at a pause sign', () => {
  expect([6, 7].map(index => excerptAround(getVerse(2, 255), index, 4))).toEqual([
    { from: 3, to: 6 },
    { from: 7, to: 10 },
  ]);
});

test('a long look-alike is cut to its shared stretch, past a word shared by chance', () => {
  const shared = [1, 12, 13, 15, 16];
  const differing = [...Array(30).keys()].filter(index => !shared.includes(index));
  expect(sharedExcerpt(differing, 30)).toEqual({ from: 11, to: 17 });
  expect(sharedExcerpt([2], 3)).toEqual({ from: 0, to: 2 });
});
