import { verseId, type VerseRef } from '../quran/structure';
import { lettersOf, tokensOf, type Token } from './tokens';

const CUE_WORDS = 3;

/** The end of the verse before or, where that holds a word on offer, its last part that does not. */
export function cueFor(ref: VerseRef, onOffer: Token[]): Token[] {
  if (ref.ayah === 1) return [];
  const secret = new Set(onOffer.map(lettersOf));
  const parts: Token[][] = [[]];
  for (const token of tokensOf(verseId(ref) - 1)) {
    if (secret.has(lettersOf(token))) parts.unshift([]);
    else parts[0]?.push(token);
  }
  // One word alone hardly places a verse, so it serves only when nothing longer is safe.
  const part = parts.find(({ length }) => length > 1) ?? parts.find(({ length }) => length > 0);
  return part?.slice(-CUE_WORDS) ?? [];
}
