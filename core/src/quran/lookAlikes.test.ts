import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { differingWords, findMixUp, lookAlikeWords, similarVerses } from './lookAlikes';
import { anyWord, SEEDED, verseAt } from './test/verses';
import { getVerse, type Verse } from './verses';
import { heardAs } from './words';

describe('82:3 and 81:6, which differ in their last word', () => {
  const [verse, twin] = [verseAt('82:3'), verseAt('81:6')];
  const sujjirat = twin.words[2]!;

  test("are each other's closest", () => {
    expect(similarVerses(82, 3)[0]).toEqual({ surah: 81, ayah: 6 });
    expect(similarVerses(81, 6)[0]).toEqual({ surah: 82, ayah: 3 });
  });

  test('have only that word marked and offered', () => {
    expect(differingWords(verse, twin)).toEqual({ own: [2], other: [2] });
    expect([0, 1, 2].map(index => lookAlikeWords(verse, index))).toEqual([[], [], [sujjirat]]);
  });

  test.each([sujjirat, 'سجرت', 'سُجرت'])('trace %s to the other verse', given => {
    expect(findMixUp(verse, 2, given)).toEqual({ surah: 81, ayah: 6, wordIndex: 2 });
  });

  test('trace nothing for another word, other vowels or another place', () => {
    expect(findMixUp(verse, 2, 'بعثرت')).toBeUndefined();
    expect(findMixUp(verse, 2, 'سَجَرَت')).toBeUndefined();
    expect(findMixUp(verse, 0, sujjirat)).toBeUndefined();
  });
});

test('a word that a look-alike slips in is traced to it', () => {
  expect(findMixUp(verseAt('102:3'), 0, 'ثم')).toEqual({ surah: 102, ayah: 4, wordIndex: 0 });
});

test('a word is traced deep inside a long verse', () => {
  const verse = verseAt('6:151');
  const found = findMixUp(verse, verse.readings.indexOf('narzuqukum'), 'نرزقهم');
  expect(found).toEqual({ surah: 17, ayah: 31, wordIndex: 6 });
});

test('a shared phrase stays whole though its first words also come earlier', () => {
  const verse = verseAt('6:151');
  expect(differingWords(verse, verseAt('17:33')).own).not.toContain(
    verse.readings.lastIndexOf('taqtulū'),
  );
});

test('a refrain lists its nearest repeats, and a verse like no other lists nothing', () => {
  expect(similarVerses(55, 13).map(({ ayah }) => ayah)).toEqual([16, 18, 21, 23, 25]);
  expect(similarVerses(93, 3)).toEqual([]);
});

test('a look-alike word is never the right word, and is always traced to where it stands', () => {
  fc.assert(
    fc.property(anyWord, ({ verse, index, word }) => {
      for (const other of lookAlikeWords(verse, index)) {
        const { surah, ayah, wordIndex } = findMixUp(verse, index, other)!;
        expect(heardAs(other)).not.toBe(heardAs(word));
        expect(heardAs(getVerse(surah, ayah).words[wordIndex]!)).toBe(heardAs(other));
      }
    }),
    SEEDED,
  );
});

test('two look-alikes are the same once their differing words are taken out', () => {
  const without = ({ words }: Verse, indexes: number[]) =>
    words.filter((_, index) => !indexes.includes(index)).map(heardAs);
  fc.assert(
    fc.property(anyWord, ({ verse }) => {
      for (const { surah, ayah } of similarVerses(verse.surah, verse.ayah)) {
        const twin = getVerse(surah, ayah);
        const { own, other } = differingWords(verse, twin);
        expect(twin).not.toBe(verse);
        expect(without(verse, own)).toEqual(without(twin, other));
      }
    }),
    SEEDED,
  );
});
