// Where a fragment of a verse may start or end without reversing its meaning.
import { pausesAfter, type Verse } from '../quran';
import type { Span } from './spans';
import { shapeOf } from './wordShape';

const NEGATION = /^(?:أ?[وف]?(?:لا|لم|لن|ما|ليس|ليست|ليسوا|لست|لستم|[بل]?غير)|لئلا|لكيلا)$/;
const EXCEPTION = 'إلا';

/** False where a split before `wordIndex` would follow a negation or adjoin "illā" (except). */
export function canSplitBefore(verse: Verse, wordIndex: number): boolean {
  const previousWord = verse.words[wordIndex - 1];
  const word = verse.words[wordIndex];
  if (previousWord === undefined || word === undefined) return true;
  const previousLetters = shapeOf(previousWord).letters;
  const isBound =
    NEGATION.test(previousLetters) ||
    previousLetters === EXCEPTION ||
    shapeOf(word).letters === EXCEPTION;
  return !isBound || pausesAfter(verse, wordIndex - 1);
}

/** Returns the smallest span that contains `span` and passes `canSplitBefore` at both ends. */
export function expandToBoundaries(verse: Verse, span: Span): Span {
  let { from, to } = span;
  while (!canSplitBefore(verse, from)) from--;
  while (!canSplitBefore(verse, to + 1)) to++;
  return { from, to };
}

/** Returns the largest span inside `span` that passes `canSplitBefore` at both ends, if any. */
export function shrinkToBoundaries(verse: Verse, span: Span): Span | undefined {
  let { from, to } = span;
  while (!canSplitBefore(verse, from)) from++;
  while (!canSplitBefore(verse, to + 1)) to--;
  return from <= to ? { from, to } : undefined;
}
