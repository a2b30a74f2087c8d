import { basmalaOf, getVerse, type Verse } from '../quran';
import { verseId, type VerseRef } from '../quran/structure';
import { lettersOf, tokensOf, type Token } from './tokens';

const CUE_WORDS = 3;

/** What is recited just before a verse. For a first verse that is the surah's heading, if it has one. */
export const verseBefore = ({ surah, ayah }: VerseRef): Verse | undefined =>
  ayah > 1 ? getVerse(surah, ayah - 1) : basmalaOf(surah);

/** The end of the verse before or, where that holds a word on offer, its last part that does not. */
export function cueFor(ref: VerseRef, onOffer: Token[]): Token[] {
  const before = verseBefore(ref);
  if (!before) return [];
  const secret = new Set(onOffer.map(lettersOf));
  const parts: Token[][] = [[]];
  for (const token of tokensOf(verseId(before))) {
    if (secret.has(lettersOf(token))) parts.unshift([]);
    else parts[0]?.push(token);
  }
  // One word alone hardly places a verse, so it serves only when nothing longer is safe.
  const part = parts.find(({ length }) => length > 1) ?? parts.find(({ length }) => length > 0);
  return part?.slice(-CUE_WORDS) ?? [];
}
