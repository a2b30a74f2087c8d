import { getReadings, wordsOf } from '../quran';
import { shapeOf, type WordShape } from './wordShape';

/** One word in one place in the Quran. */
export interface Token {
  /** The verse's id. */
  verse: number;
  index: number;
  text: string;
  reading: string;
  role: 'opening' | 'middle' | 'ending';
  shape: WordShape;
}

export function tokenAt(verse: number, index: number): Token {
  const words = wordsOf(verse);
  const text = words[index];
  if (text === undefined) throw new RangeError(`Verse ${verse} has no word ${index}`);
  const role = index === 0 ? 'opening' : index === words.length - 1 ? 'ending' : 'middle';
  const reading = getReadings(verse)[index] ?? '';
  return { verse, index, text, reading, role, shape: shapeOf(text) };
}

const byVerse = new Map<number, Token[]>();

export function tokensOf(verse: number): Token[] {
  const tokens = byVerse.get(verse) ?? wordsOf(verse).map((_, index) => tokenAt(verse, index));
  byVerse.set(verse, tokens);
  return tokens;
}

export const lettersOf = (token: Token): string => token.shape.letters;

export const readingOf = (token: Token): string => token.reading;
