import { readFileSync } from 'node:fs';
import { JuzList, RukuList } from 'quran-meta/hafs';
import { splitVerse } from '../src/quran/words';
import { readWord, reciteVerse } from './readings';
import { readSurahs, readVerses } from './sources';

/** quran-meta counts verses from 1 and pads its lists with a leading 0. */
const startsOf = (list: readonly number[]): number[] => list.slice(1).map(id => id - 1);

export function buildData() {
  const notice = readFileSync(new URL('tanzil-notice.txt', import.meta.url), 'utf8');
  const verses = readVerses().map(verse => ({ ...verse, ...splitVerse(verse.text) }));
  const surahs = readSurahs();
  return {
    structure: {
      surahStarts: [...verses.flatMap(({ ayah }, id) => (ayah === 1 ? [id] : [])), verses.length],
      juzStarts: startsOf(JuzList),
      rukuStarts: startsOf(RukuList),
      wordCounts: verses.map(({ words }) => words.length),
    },
    surahs: surahs.map(s => ({
      name: s.transliteration,
      meaning: s.translation,
      arabicName: s.arabicName,
    })),
    verses: {
      notice,
      arabic: verses.map(({ text }) => text),
      readings: verses.map(({ words }) => words.map(readWord).join('|')),
      transliterations: verses.map(({ text }) => reciteVerse(text)),
      translations: surahs.flatMap(surah => surah.verses.map(verse => verse.translation)),
    },
  };
}
