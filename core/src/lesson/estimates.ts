import type { Level, RevisionTarget } from '../progress';
import { wordCount } from '../quran/structure';
import { versesOf, type Lesson } from './lessons';
import { stepsOf } from './run';

/** Seconds that each part takes someone who reads Arabic with ease: some at once, more per word. */
const SECONDS = {
  study: { verse: 4, word: 1.5 },
  one_gap: { verse: 6, word: 0.3 },
  several_gaps: { verse: 9, word: 0.6 },
  whole_verse: { verse: 5, word: 1.5 },
};

const PACE: Record<Level, number> = { beginner: 1.5, intermediate: 1.15, maintaining: 0.9 };

const secondsFor = (parts: { verse: number; word: number }[], words: number): number =>
  parts.reduce((sum, { verse, word }) => sum + verse + word * words, 0);

/** About how long a lesson takes, reading and exercises together. */
export function lessonMinutes(lesson: Lesson, level: Level): number {
  const seconds = versesOf(lesson).reduce(
    (sum, { surah, ayah }) => sum + secondsFor(Object.values(SECONDS), wordCount(surah, ayah)),
    0,
  );
  return Math.max(1, Math.round((seconds * PACE[level]) / 60));
}

/** About how long one verse's questions take in a revision. */
export function revisionSeconds(target: RevisionTarget): number {
  const parts = stepsOf(target).map(step => SECONDS[step]);
  return Math.round(secondsFor(parts, wordCount(target.surah, target.ayah)));
}
