import { expect, it } from 'vitest';
import { ALL_LESSONS, sightsOf, winRates } from './test/guessers';

it.each(['beginner', 'maintaining'] as const)(
  'lets no way of guessing do much better than chance over the whole Quran, for %s',
  level => {
    const sights = ALL_LESSONS.flatMap((lesson, seed) => sightsOf(lesson, level, seed));
    expect(winRates(sights).filter(({ rate }) => rate > 0.27)).toEqual([]);
  },
);
