import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LEVELS } from '../progress';
import { ALL_VERSES, anyWord, SEEDED, verseAt } from '../quran/test/verses';
import { verseId } from '../quran/structure';
import { canSplitBefore, expandToBoundaries } from './boundaries';
import { cueFor, verseBefore } from './cue';
import { phraseSpans } from './phrases';
import { readingOf, tokensOf } from './tokens';

const readSpan = (verse, { from, to }) => verse.readings.slice(from, to + 1).join(' ');
const readCue = (key: string, offeredTokens = []) =>
  cueFor(verseAt(key), offeredTokens).map(readingOf).join(' ');

test.each(['13:30', '21:87', '59:23'])('no phrase of %s ends on "lā ilāha"', key => {
  const verse = verseAt(key);
  const phrases = LEVELS.flatMap(level => phraseSpans(verse, 1, level));
  const readings = phrases.map(span => readSpan(verse, span));
  expect(readings.filter(reading => reading.includes('lā ilāha illā'))).toHaveLength(LEVELS.length);
});

test.each(LEVELS)('every phrase in the Quran ends at a boundary, at level %s', level => {
  const invalidVerses = ALL_VERSES.filter(verse =>
    phraseSpans(verse, 1, level).some(({ to }) => !canSplitBefore(verse, to + 1)),
  );
  expect(invalidVerses).toEqual([]);
});

test('a cue includes the negation before its first word', () => {
  expect(readCue('2:259')).toBe('lā yahdī al-qawma aẓ-ẓālimīna');
});

test('a cue omits a negated word when its negation is among the options', () => {
  const negation = tokensOf(verseId(verseAt('2:12'))).at(-2);
  expect(readCue('2:13', [negation])).toBe('humu al-mufsidūna walākin');
});

test('the basmala is a cue in full', () => {
  expect(readCue('103:1')).toBe('bismi allāhi ar-raḥmāni ar-raḥīmi');
});

test('every cue starts and ends at a boundary when the whole verse is offered', () => {
  const invalidVerses = ALL_VERSES.filter(verse => {
    const cue = cueFor(verse, tokensOf(verseId(verse)));
    const splitIndexes = cue.length === 0 ? [] : [cue[0].index, cue.at(-1).index + 1];
    return splitIndexes.some(index => !canSplitBefore(verseBefore(verse), index));
  });
  expect(invalidVerses).toEqual([]);
});

test('an excerpt of "ilāha" expands to its negation and its exception', () => {
  const verse = verseAt('2:255');
  expect(readSpan(verse, expandToBoundaries(verse, { from: 2, to: 2 }))).toBe('lā ilāha illā huwa');
});

test('an expanded excerpt stays inside its verse', () => {
  fc.assert(
    fc.property(anyWord, ({ verse, index }) => {
      const { from, to } = expandToBoundaries(verse, { from: index, to: index });
      expect(from).toBeGreaterThanOrEqual(0);
      expect(to).toBeLessThan(verse.words.length);
    }),
    SEEDED,
  );
});
