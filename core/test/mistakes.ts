import type { Outcome } from '../src/progress';
import { getVerse } from '../src/quran';

export const wordAt = (surah: number, ayah: number, wordIndex: number): string =>
  getVerse(surah, ayah).words[wordIndex]!;

/** A wrong answer that expects the verse's real word, for tests that look at it on a screen. */
export const missed = (
  surah: number,
  ayah: number,
  wordIndex = 0,
  given = wordAt(112, 1, 3),
): Outcome => ({
  surah,
  ayah,
  type: 'fill_gap',
  correct: false,
  mistakes: [{ wordIndex, expected: wordAt(surah, ayah, wordIndex), given }],
});

export const times = (count: number, outcome: Outcome): Outcome[] =>
  Array<Outcome>(count).fill(outcome);
