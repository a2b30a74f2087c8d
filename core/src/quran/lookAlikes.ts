import similar from '../../data/similar.json' with { type: 'json' };
import { placesLike, unsharedWords } from './alignment';
import { refOf, verseId, type VerseRef } from './structure';
import { acceptsTyped } from './typed';
import { wordsOf } from './verses';
import { heardAs } from './words';

export interface WordRef extends VerseRef {
  wordIndex: number;
}

const similarIds = (id: number): number[] => similar[id]?.match(/\d+/g)?.map(Number) ?? [];

const heard = new Map<number, string[]>();

function heardWords(id: number): string[] {
  let words = heard.get(id);
  if (!words) {
    words = wordsOf(id).map(heardAs);
    heard.set(id, words);
  }
  return words;
}

/** Up to five verses that are easily confused with this one, closest first. */
export function similarVerses(surah: number, ayah: number): VerseRef[] {
  return similarIds(verseId({ surah, ayah })).map(refOf);
}

/** Where look-alikes have a different word in the same surroundings, best fit first. */
function counterparts(ref: VerseRef, wordIndex: number): { at: WordRef; word: string }[] {
  const own = heardWords(verseId(ref));
  return similarIds(verseId(ref))
    .flatMap(id =>
      placesLike(own, wordIndex, heardWords(id)).map(({ index, fit }) => ({
        at: { ...refOf(id), wordIndex: index },
        word: wordsOf(id)[index] ?? '',
        fit,
      })),
    )
    .sort((a, b) => b.fit - a.fit);
}

/** The different words that look-alike verses have in a word's place, best fit first. */
export function lookAlikeWords(ref: VerseRef, wordIndex: number): string[] {
  const words = counterparts(ref, wordIndex).map(({ word }) => word);
  return [...new Map(words.map(word => [heardAs(word), word])).values()];
}

const vowelsOf = (text: string): string[] => text.match(/[\u064B-\u0650]/g) ?? [];

/** Typed words carry few vowels or none. Those that are there must be the word's, in order. */
function vowelsAgree(given: string, word: string): boolean {
  return new RegExp(vowelsOf(given).join('.*')).test(word);
}

/** The look-alike verse that a wrong word came from, whether it was picked or typed. */
export function findMixUp(ref: VerseRef, wordIndex: number, given: string): WordRef | undefined {
  const places = counterparts(ref, wordIndex);
  const picked = places.find(({ word }) => heardAs(word) === heardAs(given));
  const found =
    picked ??
    places.find(
      ({ at, word }) =>
        acceptsTyped(at.surah, at.ayah, at.wordIndex, given) && vowelsAgree(given, word),
    );
  return found?.at;
}

/** The indexes of the words that each of two verses has and the other lacks. */
export function differingWords(ref: VerseRef, other: VerseRef): { own: number[]; other: number[] } {
  return unsharedWords(heardWords(verseId(ref)), heardWords(verseId(other)));
}
