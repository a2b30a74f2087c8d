import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALL_VERSES, anyWord, SEEDED, verseAt } from './test/verses';
import { acceptsTyped, typedProblem } from './typed';

function accepts(key: string, index: number, typed: string): boolean {
  const { surah, ayah } = verseAt(key);
  return acceptsTyped(surah, ayah, index, typed);
}

test.each([
  ['ordinary spelling', '1:2', 3, 'العالمين'],
  ['ordinary spelling', '1:4', 0, 'مالك'],
  ["the mushaf's letters", '1:4', 0, 'ملك'],
  ['ordinary spelling', '2:3', 4, 'الصلاة'],
  ['an unwritten alef', '1:3', 0, 'الرحمن'],
  ['an unwritten alef', '2:2', 0, 'ذلك'],
  ['an unwritten alef', '2:5', 0, 'أولئك'],
  ['an unwritten alef', '114:3', 0, 'إله'],
  ['no hamza on the alef', '112:1', 3, 'احد'],
  ['a decomposed hamza', '2:3', 1, 'يو\u0654منون'],
  ['another seat for the hamza', '2:207', 9, 'رؤوف'],
  ['another seat for the hamza', '17:34', 16, 'مسؤولا'],
  ['another standard spelling', '2:255', 15, 'السموات'],
  ['another standard spelling', '37:147', 2, 'مئة'],
  ['ta marbuta for an open ta', '19:2', 1, 'رحمة'],
  ['two words for one', '109:1', 1, 'يا أيها'],
  ['three words for one', '20:94', 1, 'يا ابن أم'],
  ['two words for one', '72:16', 0, 'وأن لو'],
  ['the word before a sajdah sign', '27:26', 7, 'العظيم'],
  ['a Persian keyboard', '108:1', 2, 'الکوثر'],
  ['a Persian keyboard', '1:4', 1, 'یوم'],
  ['an Urdu keyboard', '112:1', 2, 'اللہ'],
  ['an Urdu keyboard', '112:1', 1, 'ھو'],
  ['an Urdu keyboard', '2:3', 4, 'الصلوٰۃ'],
  ['a ligature', '112:1', 2, '\uFDF2'],
  ['presentation forms', '112:1', 0, '\uFED7\uFEDE'],
  ['tatweel and a full stop', '112:1', 0, 'قـــل. '],
])('accepts %s at %s', (_, key, index, typed) => {
  expect(accepts(key, index, typed)).toBe(true);
});

test.each([
  ['112:1', 0, 'قال'],
  ['114:2', 0, 'مالك'],
  ['112:3', 1, 'يولد'],
  ['82:3', 2, 'سجرت'],
  ['86:6', 2, 'ما'],
  ['114:6', 1, 'الجنت'],
  ['112:1', 0, 'قل هو'],
  ['112:1', 0, ''],
  ['112:1', 4, 'قل'],
])('refuses at %s, word %i: %s', (key, index, typed) => {
  expect(accepts(key, index, typed)).toBe(false);
});

test('every word is accepted as displayed, with and without its marks', () => {
  const refused = ALL_VERSES.flatMap(({ surah, ayah, words }) =>
    words.filter((word, index) =>
      [word, word.replace(/[\p{M}\p{Lm}]/gu, '')].some(
        typed => !acceptsTyped(surah, ayah, index, typed) || typedProblem(typed),
      ),
    ),
  );
  expect(refused).toEqual([]);
});

test('spaces and unseen characters never matter, and a stray letter always does', () => {
  const unseen = fc.constantFrom(...' \u00A0\u200B\u200C\u200D\u200F\u061C\u202B\u2067\uFEFF');
  fc.assert(
    fc.property(anyWord, fc.nat(20), unseen, ({ verse, index, word }, at, character) => {
      const adding = (extra: string) =>
        acceptsTyped(verse.surah, verse.ayah, index, word.slice(0, at) + extra + word.slice(at));
      expect([adding(character), adding('ظ')]).toEqual([true, false]);
    }),
    SEEDED,
  );
});

test.each([
  ['', 'empty'],
  [' \u200F\u064E', 'empty'],
  ['qul', 'not_arabic'],
  ['قلq', 'not_arabic'],
  ['١٢', 'not_arabic'],
  ['🙂', 'not_arabic'],
  ['پل', undefined],
  [' قُلْ ', undefined],
])('the problem with typing "%s" is %s', (typed, problem) => {
  expect(typedProblem(typed)).toBe(problem);
});
