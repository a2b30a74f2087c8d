import type { VerseRef } from '../quran/structure';
import { compareText } from './collections';
import type { Answer, ExerciseType, WordMistake } from './session';

/** How many of the newest mistakes a phone keeps. Older ones page from the server. */
export const RECENT_MISTAKES = 2000;

export interface Mistake extends VerseRef, WordMistake {
  type: ExerciseType;
  createdAt: number;
}

export const mistakesOf = (answers: readonly Answer[]): Mistake[] =>
  answers.flatMap(({ surah, ayah, type, answeredAt, mistakes }) =>
    mistakes.map(mistake => ({ surah, ayah, ...mistake, type, createdAt: answeredAt })),
  );

export const newestFirst = (mistakes: readonly Mistake[]): Mistake[] =>
  [...mistakes].sort(
    (a, b) =>
      b.createdAt - a.createdAt ||
      a.surah - b.surah ||
      a.ayah - b.ayah ||
      a.wordIndex - b.wordIndex ||
      compareText(a.type + a.given, b.type + b.given),
  );

/** The newest `count`, and any made at the same instant as the last, so that time can page them. */
export function newestMistakes(mistakes: readonly Mistake[], count = RECENT_MISTAKES): Mistake[] {
  const sorted = newestFirst(mistakes);
  const last = sorted[count - 1];
  return last ? sorted.filter(mistake => mistake.createdAt >= last.createdAt) : sorted;
}

export const withMistakes = (
  recent: readonly Mistake[],
  added: readonly Mistake[],
): readonly Mistake[] => (added.length === 0 ? recent : newestMistakes([...added, ...recent]));
