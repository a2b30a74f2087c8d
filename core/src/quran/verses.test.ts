import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getSurah } from './surahs';
import { ALL_VERSES, verseAt } from './test/verses';
import { basmalaOf, getVerse, pausesAfter, readingOf, TANZIL_NOTICE } from './verses';
import { heardAs } from './words';

describe('the text', () => {
  test('is unchanged to the last mark', () => {
    const text = ALL_VERSES.map(verse => verse.arabic).join('\n');
    expect(createHash('sha256').update(text).digest('hex')).toBe(
      '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66',
    );
  });

  test('has 77,433 words, and no sign among them', () => {
    const words = ALL_VERSES.flatMap(verse => verse.words);
    expect(words).toHaveLength(77_433);
    expect(words.filter(word => !/^[\u0621-\u064A\u0671]/.test(word))).toEqual([]);
  });

  test('is redrawn exactly by its words and their signs', () => {
    const differing = ALL_VERSES.filter(({ words, signs, arabic }) => {
      const tokens = words.flatMap((word, index) => [
        signs[index].before,
        word,
        signs[index].after,
      ]);
      return tokens.filter(Boolean).join(' ') !== arabic;
    });
    expect(differing).toEqual([]);
  });

  test('has its own translation beside every verse', () => {
    expect(ALL_VERSES.filter(verse => verse.translation === '')).toEqual([]);
    expect(verseAt('114:2').translation).toBe('The Sovereign of mankind');
  });

  test("carries Tanzil's notice", () => {
    expect(TANZIL_NOTICE).toContain('Tanzil Quran Text (Uthmani, Version 1.1)');
    expect(TANZIL_NOTICE).toContain('tanzil.net');
  });
});

test('a verse that does not exist is refused by name', () => {
  expect(() => getVerse(1, 8)).toThrow('There is no verse 1:8');
});

test('"do not stop" is no place to pause', () => {
  const verse = verseAt('2:25');
  const before = (sign: string) => verse.signs.findIndex(({ after }) => after === sign);
  expect(pausesAfter(verse, before('\u06D6'))).toBe(true);
  expect(pausesAfter(verse, before('\u06D9'))).toBe(false);
  expect(pausesAfter(verse, 0)).toBe(false);
});

test('the basmala heads every surah but the first and the ninth', () => {
  expect([1, 9, 112].map(basmalaOf)).toEqual([undefined, undefined, verseAt('1:1')]);
  expect(verseAt('112:1').words).toHaveLength(4);
});

test('a word of the mushaf has a reading wherever it came from, and typed text has none', () => {
  expect([verseAt('81:6').words[2]!, 'سجرت', ''].map(readingOf)).toEqual([
    'sujjirat',
    undefined,
    undefined,
  ]);
});

test('a surah has its names and length', () => {
  expect(getSurah(1)).toEqual({
    number: 1,
    name: 'Al-Fatihah',
    meaning: 'The Opener',
    arabicName: 'الفاتحة',
    verseCount: 7,
  });
  expect(getSurah(93).name).toBe('Ad-Duha');
});

test('words are the same when only marks of recitation differ, and not when a vowel does', () => {
  const heard = (key: string, index: number) => heardAs(verseAt(key).words[index]!);
  expect(heard('75:16', 2)).toBe(heard('75:16', 5)); // madd
  expect(heard('113:2', 0)).toBe(heard('106:4', 2)); // opening shadda
  expect(heard('2:5', 1)).toBe(heard('83:2', 3)); // ʿalā before a joining alef
  expect(heard('1:1', 1)).not.toBe(heard('112:2', 0));
  expect(heard('1:4', 0)).not.toBe(heard('114:2', 0));
});
