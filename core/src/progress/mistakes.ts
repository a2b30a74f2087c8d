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

function takeNewest(sorted: Mistake[], count: number): Mistake[] {
  const last = sorted[count - 1];
  if (!last) return sorted;
  return sorted.slice(0, sorted.findLastIndex(({ createdAt }) => createdAt === last.createdAt) + 1);
}

/** The newest `count`, and any made at the same instant as the last, so that time can page them. */
export const newestMistakes = (mistakes: readonly Mistake[], count = RECENT_MISTAKES): Mistake[] =>
  takeNewest(newestFirst(mistakes), count);

/** Merges `added` into the sorted `recent`. It runs on every answer, so only the overlap is sorted. */
export function withMistakes(
  recent: readonly Mistake[],
  added: readonly Mistake[],
): readonly Mistake[] {
  if (added.length === 0) return recent;
  const oldestAddedAt = added.reduce((min, { createdAt }) => Math.min(min, createdAt), Infinity);
  const firstOlderIndex = recent.findIndex(({ createdAt }) => createdAt < oldestAddedAt);
  const overlapCount = firstOlderIndex === -1 ? recent.length : firstOlderIndex;
  const head = newestFirst([...added, ...recent.slice(0, overlapCount)]);
  return takeNewest(head.concat(recent.slice(overlapCount)), RECENT_MISTAKES);
}
