// The mushaf spells some words in two ways. Offering both would mark a right answer as wrong.
import { expect, test } from 'vitest';
import { heardAs } from '../quran';
import { ALL_VERSES } from '../quran/test/verses';
import { questionsFor } from './ladder';

const ALL_WORDS = ALL_VERSES.flatMap(verse =>
  verse.words.map((word, index) => ({
    verse,
    index,
    spelling: heardAs(word),
    reading: verse.readings[index],
  })),
);

/** Returns the readings that occur with more than one spelling among `words`. */
function findAmbiguousReadings(words): string[] {
  const lastSpellings = new Map(words.map(({ reading, spelling }) => [reading, spelling]));
  return words
    .filter(({ reading, spelling }) => lastSpellings.get(reading) !== spelling)
    .map(({ reading }) => reading);
}

const VARIANT_READINGS = new Set(findAmbiguousReadings(ALL_WORDS));
const VARIANT_WORDS = ALL_WORDS.filter(({ reading }) => VARIANT_READINGS.has(reading));

test('the text has words with two spellings', () => {
  expect([...VARIANT_READINGS]).toEqual(expect.arrayContaining(['qāla', 'niʿmata', 'ibrāhīma']));
});

test.each([
  ['lesson', 'one_gap'],
  ['lesson', 'missed_phrases'],
  ['revision', 'one_gap'],
  ['revision', 'missed_phrases'],
])('a %s never offers both spellings of a word at step %s', (kind, step) => {
  const failures = VARIANT_WORDS.flatMap(({ verse, index, reading }, seed) => {
    const { surah, ayah } = verse;
    const ask = { surah, ayah, step, aim: [index] };
    const [question] = questionsFor(verse, [ask], { kind, level: 'maintaining', seed });
    const [{ options, tiles, readings }] = question.gaps ?? question.phrases;
    const offeredWords = (options ?? tiles).map((word, position) => ({
      spelling: heardAs(word),
      reading: readings[position],
    }));
    return findAmbiguousReadings(offeredWords).includes(reading)
      ? `${surah}:${ayah} ${reading}`
      : [];
  });
  expect(failures).toEqual([]);
});
