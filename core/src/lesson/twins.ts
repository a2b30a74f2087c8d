import { findMixUp, heardAs, lookAlikeWords } from '../quran';
import { refOf, verseId } from '../quran/structure';
import { lettersOf, tokenAt, type Token } from './tokens';

/** The next word can add or shorten a last vowel: عَلَيْهِمْ and عَلَيْهِمُ, عَلَىٰ and عَلَى. */
const stemOf = ({ text }: Token): string => heardAs(text).replace(/[\u064E-\u0650\u0670]$/, '');

/** Equal readings count too, because the mushaf spells some words in two ways: نِعْمَةَ and نِعْمَتَ. */
export const isSameWord = (a: Token, b: Token): boolean =>
  a.reading === b.reading || (lettersOf(a) === lettersOf(b) && stemOf(a) === stemOf(b));

/** The word that the closest look-alike verse has in this word's place. */
export function twinOf(token: Token): Token | undefined {
  const ref = refOf(token.verse);
  return lookAlikeWords(ref, token.index)
    .flatMap(word => findMixUp(ref, token.index, word) ?? [])
    .map(place => tokenAt(verseId(place), place.wordIndex))
    .find(twin => !isSameWord(twin, token));
}
