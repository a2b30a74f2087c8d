export { differingWords, findMixUp, lookAlikeWords, similarVerses } from './lookAlikes';
export { searchJuz, searchSurahs } from './search';
export { getSurah } from './surahs';
export { acceptsTyped, typedProblem } from './typed';
export {
  basmalaOf,
  getReadings,
  getVerse,
  pausesAfter,
  readingOf,
  TANZIL_NOTICE,
  wordsOf,
  type Verse,
} from './verses';
export { heardAs } from './words';
