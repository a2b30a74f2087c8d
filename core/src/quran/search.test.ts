import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchJuz, searchSurahs } from './search';
import { getSurah } from './surahs';

const cases = (queries: Record<number, string[]>) =>
  Object.entries(queries).flatMap(([number, own]) =>
    own.map(query => [query, Number(number)] as const),
  );

test.each(
  cases({
    1: ['fatiha', 'Surah Al-Faatihah', 'fateha', 'Al-Fātiḥah'],
    2: ['bakara', 'baqra', 'cow', 'سورة البقرة', '2:255', 'ayatul kursi'],
    3: ['aal-e-imran'],
    18: ['kahaf', 'the cave', 'surah 18', ' 018 '],
    36: ['yaseen', 'Ya Sin', 'سورۃ یٰسٓ', 'ياسين', '۳۶'],
    55: ['rehman'],
    67: ['suratul mulk', 'tabarak'],
    93: ['zuha', 'wad duha'],
    107: ['ma3oon'],
    108: ['kausar', 'کوثر'],
    112: ['الاخلاص', '١١٢', 'IKHLAAS', 'ikhlsa', 'ikh'],
    114: ['nas', 'annaas', 'al nas'],
  }),
)('"%s" finds surah %i first', (query, number) => {
  expect(searchSurahs(query)[0]).toBe(number);
});

test.each(
  cases({
    3: ['3', '2:255'],
    15: ['kahf'],
    29: ['tabarak', 'para 29'],
    30: ["Juz' Amma", 'جزء عم', '٣٠'],
  }),
)('"%s" finds juz %i first', (query, number) => {
  expect(searchJuz(query)[0]).toBe(number);
});

test('every surah comes first for its own names', () => {
  const all = searchSurahs('');
  expect(all).toHaveLength(114);
  expect(all.map(number => searchSurahs(getSurah(number).name)[0])).toEqual(all);
  expect(all.map(number => searchSurahs(getSurah(number).arabicName)[0])).toEqual(all);
});

test('what names nothing finds nothing', () => {
  expect([searchSurahs('115'), searchSurahs('xxxx'), searchJuz('31')]).toEqual([[], [], []]);
});

test('any text gives a list without repeats', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
      for (const found of [searchSurahs(query), searchJuz(query)]) {
        expect(new Set(found).size).toBe(found.length);
      }
    }),
    { seed: 114, numRuns: 300 },
  );
});
