// The content of each data file. Lists run in mushaf order and hold one string per verse, which a
// phone's JavaScript engine loads far faster than thousands of small objects.
import { readFileSync } from 'node:fs';
import { JuzList, RukuList } from 'quran-meta/hafs';
import { splitVerse } from '../src/quran/words';
import type { DataFile } from './generate';
import { readWord, reciteVerse } from './readings';
import { buildRoles } from './roles';
import { findSimilar } from './similar';
import { readSurahs, readVerses } from './sources';
import { otherSpellings } from './spellings';

/** Slips in the source's English surah names. */
const CORRECTIONS: Record<number, { name?: string; meaning?: string }> = {
  21: { name: 'Al-Anbiya' },
  38: { meaning: 'The Letter Sad' },
  42: { name: 'Ash-Shura' },
  50: { meaning: 'The Letter Qaf' },
  61: { name: 'As-Saff' },
  86: { meaning: 'The Night Comer' },
  93: { name: 'Ad-Duha' },
  107: { meaning: 'The Small Kindnesses' },
};

/** quran-meta counts verses from 1 and pads its lists with a leading 0. */
const startsOf = (list: readonly number[]): number[] => list.slice(1).map(id => id - 1);

export function buildData(): Record<DataFile, unknown> {
  const notice = readFileSync(new URL('tanzil-notice.txt', import.meta.url), 'utf8');
  const surahs = readSurahs();
  const verses = readVerses();
  const arabic = verses.map(({ text }) => text);
  const words = arabic.map(text => splitVerse(text).words);
  return {
    structure: {
      surahStarts: [...verses.flatMap(({ ayah }, id) => (ayah === 1 ? [id] : [])), verses.length],
      juzStarts: startsOf(JuzList),
      rukuStarts: startsOf(RukuList),
      wordCounts: words.map(own => own.length),
    },
    surahs: surahs.map(({ transliteration, translation, arabicName }, index) => ({
      name: transliteration,
      meaning: translation,
      arabicName,
      ...CORRECTIONS[index + 1],
    })),
    verses: {
      notice,
      arabic,
      readings: words.map(own => own.map(readWord).join('|')),
      transliterations: arabic.map(reciteVerse),
      translations: surahs.flatMap(surah => surah.verses.map(verse => verse.translation)),
    },
    spellings: {
      notice,
      spellings: verses.map(verse =>
        otherSpellings(verse)
          .map(own => own.join('/'))
          .join(' ')
          .trimEnd(),
      ),
    },
    similar: findSimilar(words).map(ids => ids.join(' ')),
    roles: buildRoles(arabic),
  };
}
