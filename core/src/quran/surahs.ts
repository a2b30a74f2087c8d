import names from '../../data/surahs.json' with { type: 'json' };
import { verseCount } from './structure';

export interface Surah {
  number: number;
  /** In Latin letters, such as Al-Fatihah. */
  name: string;
  meaning: string;
  arabicName: string;
  verseCount: number;
}

export function getSurah(number: number): Surah {
  const surah = names[number - 1];
  if (!surah) throw new RangeError(`There is no surah ${number}`);
  return { number, ...surah, verseCount: verseCount(number) };
}
