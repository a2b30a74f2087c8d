// How the Quran is divided. The server imports this file, so it loads no verse text.
import structure from '../../data/structure.json' with { type: 'json' };

export interface VerseRef {
  surah: number;
  ayah: number;
}

export interface Scope {
  type: 'surah' | 'juz';
  number: number;
}

export const VERSE_COUNT = 6236;
export const SURAH_COUNT = 114;
export const JUZ_COUNT = 30;

// Each list of starts holds verse ids in rising order, and closes with VERSE_COUNT.
const { surahStarts, juzStarts, rukuStarts, wordCounts } = structure;

/** The number, from 1, of the part that holds a verse. */
function partHolding(starts: number[], id: number): number {
  let low = 0;
  let high = starts.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((starts[middle] ?? 0) > id) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The ids of a scope's first and last verse. */
export function scopeSpan({ type, number }: Scope): { first: number; last: number } {
  const starts = type === 'surah' ? surahStarts : juzStarts;
  const first = starts[number - 1];
  const next = starts[number];
  if (first === undefined || next === undefined) {
    throw new RangeError(`There is no ${type} ${number}`);
  }
  return { first, last: next - 1 };
}

export function verseCount(surah: number): number {
  const { first, last } = scopeSpan({ type: 'surah', number: surah });
  return last - first + 1;
}

export function verseExists(surah: number, ayah: number): boolean {
  const count = (surahStarts[surah] ?? 0) - (surahStarts[surah - 1] ?? VERSE_COUNT);
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= count;
}

/** A verse's place in mushaf order, from 0. */
export function verseId({ surah, ayah }: VerseRef): number {
  if (!verseExists(surah, ayah)) throw new RangeError(`There is no verse ${surah}:${ayah}`);
  return (surahStarts[surah - 1] ?? 0) + ayah - 1;
}

export function refOf(id: number): VerseRef {
  if (wordCounts[id] === undefined) throw new RangeError(`No verse has the id ${id}`);
  const surah = partHolding(surahStarts, id);
  return { surah, ayah: id - (surahStarts[surah - 1] ?? 0) + 1 };
}

export function wordCount(surah: number, ayah: number): number {
  return wordCounts[verseId({ surah, ayah })] ?? 0;
}

export function juzOf(ref: VerseRef): number {
  return partHolding(juzStarts, verseId(ref));
}

export function endsRuku(ref: VerseRef): boolean {
  const id = verseId(ref);
  return rukuStarts[partHolding(rukuStarts, id)] === id + 1;
}
