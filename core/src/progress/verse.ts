import type { VerseRef } from '../quran/structure';
import { DAY } from './calendar';
import type { Answer } from './session';

export const VERSE_STATES = ['new', 'learning', 'memorised', 'weak'] as const;
export type VerseState = (typeof VERSE_STATES)[number];

export const STREAK_TO_MEMORISE = 3;
const DAYS_UNTIL_DUE = [1, 3, 7, 14];
const LONGEST_DAYS_UNTIL_DUE = 30;
const WEAKNESS_HALF_LIFE = 14 * DAY;

export interface VerseProgress extends VerseRef {
  state: VerseState;
  correctStreak: number;
  mistakeCount: number;
  /** Misses by word index, up to the last word ever missed. */
  wordMisses: number[];
  lastReviewedAt: number | null;
  lastMistakeAt: number | null;
  /** When answers last made it memorised. Null for a verse that was only marked as known. */
  memorisedAt: number | null;
  nextDueAt: number | null;
}

export const newVerse = ({ surah, ayah }: VerseRef): VerseProgress => ({
  surah,
  ayah,
  state: 'new',
  correctStreak: 0,
  mistakeCount: 0,
  wordMisses: [],
  lastReviewedAt: null,
  lastMistakeAt: null,
  memorisedAt: null,
  nextDueAt: null,
});

export function tallyMisses(
  earlier: readonly number[],
  mistakes: readonly { wordIndex: number }[],
): number[] {
  const misses = [...earlier];
  for (const { wordIndex } of mistakes) misses[wordIndex] = (misses[wordIndex] ?? 0) + 1;
  return Array.from(misses, (count: number | undefined) => count ?? 0);
}

type Graded = Pick<Answer, 'correct' | 'answeredAt'> & {
  mistakes: readonly { wordIndex: number }[];
};

export function applyAnswer(verse: VerseProgress, answer: Graded): VerseProgress {
  const at = answer.answeredAt;
  const correctStreak = answer.correct ? verse.correctStreak + 1 : 0;
  const reviewed = {
    ...verse,
    correctStreak,
    lastReviewedAt: at,
    nextDueAt: at + (DAYS_UNTIL_DUE[correctStreak] ?? LONGEST_DAYS_UNTIL_DUE) * DAY,
  };
  if (!answer.correct) {
    return {
      ...reviewed,
      state: 'weak',
      mistakeCount: verse.mistakeCount + answer.mistakes.length,
      wordMisses: tallyMisses(verse.wordMisses, answer.mistakes),
      lastMistakeAt: at,
    };
  }
  if (verse.state !== 'memorised' && correctStreak >= STREAK_TO_MEMORISE) {
    return { ...reviewed, state: 'memorised', memorisedAt: at };
  }
  return verse.state === 'new' ? { ...reviewed, state: 'learning' } : reviewed;
}

export function weaknessOf(verse: VerseProgress, now: number): number {
  if (verse.lastMistakeAt === null) return 0;
  return verse.mistakeCount * 0.5 ** (Math.max(0, now - verse.lastMistakeAt) / WEAKNESS_HALF_LIFE);
}

/** Indexes of the words ever missed, most missed first. */
export const missedWords = (wordMisses: readonly number[]): number[] =>
  wordMisses
    .map((count, index) => ({ count, index }))
    .filter(word => word.count > 0)
    .sort((a, b) => b.count - a.count || a.index - b.index)
    .map(word => word.index);
