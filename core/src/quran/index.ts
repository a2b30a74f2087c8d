export { getSurah, type Surah } from './surahs';
export {
  basmalaOf,
  getVerse,
  pausesAfter,
  TANZIL_NOTICE,
  withSigns,
  wordsOf,
  type Verse,
} from './verses';
export { heardAs } from './words';
