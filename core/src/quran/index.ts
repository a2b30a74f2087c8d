export {
  differingWords,
  findMixUp,
  lookAlikeWords,
  similarVerses,
  type WordRef,
} from './lookAlikes';
export { searchJuz, searchSurahs } from './search';
export { getSurah, type Surah } from './surahs';
export { acceptsTyped, typedProblem } from './typed';
export {
  basmalaOf,
  getVerse,
  pausesAfter,
  readingOf,
  TANZIL_NOTICE,
  withSigns,
  wordsOf,
  type Verse,
} from './verses';
export { heardAs } from './words';
