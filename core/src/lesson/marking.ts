import type { Outcome, WordMistake } from '../progress';
import { heardAs } from '../quran';
import type { Question } from './question';

/** Options and tiles are marked by their text: every vowel counts, and no recitation mark does. */
export const isRightWord = (given: string, expected: string): boolean =>
  heardAs(given) === heardAs(expected);

export const outcomeOf = ({ surah, ayah, type }: Question, mistakes: WordMistake[]): Outcome => ({
  surah,
  ayah,
  type,
  correct: mistakes.length === 0,
  mistakes,
});
