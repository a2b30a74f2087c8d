import { expect, test } from 'vitest';
import { excerptAround, sharedExcerpt } from './excerpts';

test('an excerpt holds its word and stays inside the verse', () => {
  expect([0, 10, 19].map(index => excerptAround(index, 20, 5))).toEqual([
    { from: 0, to: 4 },
    { from: 8, to: 12 },
    { from: 15, to: 19 },
  ]);
  expect(excerptAround(0, 1, 5)).toEqual({ from: 0, to: 0 });
});

test('a long look-alike is cut to its shared stretch, past a word shared by chance', () => {
  const shared = [1, 12, 13, 15, 16];
  const differing = [...Array(30).keys()].filter(index => !shared.includes(index));
  expect(sharedExcerpt(differing, 30)).toEqual({ from: 11, to: 17 });
  expect(sharedExcerpt([2], 3)).toEqual({ from: 0, to: 2 });
});
