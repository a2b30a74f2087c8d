import { basmalaOf, getVerse, type Verse } from '../quran';
import { verseId, type VerseRef } from '../quran/structure';
import { expandToBoundaries, shrinkToBoundaries } from './boundaries';
import type { Span } from './spans';
import { lettersOf, tokensOf, type Token } from './tokens';

const CUE_WORDS = 3;

/** What is recited just before a verse. For a first verse that is the surah's heading, if it has one. */
export const verseBefore = ({ surah, ayah }: VerseRef): Verse | undefined =>
  ayah > 1 ? getVerse(surah, ayah - 1) : basmalaOf(surah);

/** Returns the maximal runs of `tokens` whose letters are not in `excludedLetters`. */
function findSpansWithout(tokens: Token[], excludedLetters: ReadonlySet<string>): Span[] {
  const spans: Span[] = [];
  for (const token of tokens) {
    if (excludedLetters.has(lettersOf(token))) continue;
    const lastSpan = spans.at(-1);
    if (lastSpan?.to === token.index - 1) lastSpan.to = token.index;
    else spans.push({ from: token.index, to: token.index });
  }
  return spans;
}

/** The end of the verse before or, where that holds a word on offer, its last part that does not. */
export function cueFor(ref: VerseRef, onOffer: Token[]): Token[] {
  const before = verseBefore(ref);
  if (!before) return [];
  const tokens = tokensOf(verseId(before));
  const spans = findSpansWithout(tokens, new Set(onOffer.map(lettersOf))).flatMap(
    span => shrinkToBoundaries(before, span) ?? [],
  );
  // A single word rarely identifies a verse, so it is used only if no longer span exists.
  const span = spans.findLast(({ from, to }) => to > from) ?? spans.at(-1);
  if (!span) return [];
  const isBasmala = before.surah === 1 && before.ayah === 1;
  const from = isBasmala ? span.from : Math.max(span.from, span.to - CUE_WORDS + 1);
  const cue = expandToBoundaries(before, { from, to: span.to });
  return tokens.slice(cue.from, cue.to + 1);
}
