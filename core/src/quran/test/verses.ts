import fc from 'fast-check';
import { refOf, VERSE_COUNT } from '../structure';
import { getVerse, type Verse } from '../verses';

/** A verse by its usual reference, such as 2:255. */
export function verseAt(key: string): Verse {
  const [surah, ayah] = key.split(':').map(Number);
  return getVerse(surah!, ayah!);
}

export const ALL_VERSES = Array.from({ length: VERSE_COUNT }, (_, id) => {
  const { surah, ayah } = refOf(id);
  return getVerse(surah, ayah);
});

export const anyWord = fc.tuple(fc.nat(VERSE_COUNT - 1), fc.nat()).map(([id, place]) => {
  const verse = ALL_VERSES[id]!;
  const index = place % verse.words.length;
  return { verse, index, word: verse.words[index]! };
});

export const SEEDED = { seed: 114, numRuns: 1000 };
